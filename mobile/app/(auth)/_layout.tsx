import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { GroupStack } from "@/components/shell/GroupStack";

export default function AuthLayout(): ReactElement {
  return (
    <GroupStack>
      <Stack.Screen name="sign-in" />
    </GroupStack>
  );
}
