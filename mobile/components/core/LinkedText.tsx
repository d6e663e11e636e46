import type { ReactElement } from "react";
import { Linking, Text as NativeText } from "react-native";

import { splitLinks } from "@/utils/splitLinks";

import { Text, type TextProps } from "./Text";

/** User-written text in which web and e-mail addresses can be tapped. */
export function LinkedText({ children, ...props }: TextProps & { children: string }): ReactElement {
  return (
    <Text {...props}>
      {splitLinks(children).map(({ text, href }, index) =>
        href ? (
          <NativeText key={index} role="link" className="underline" onPress={() => Linking.openURL(href)}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
