import type { ItemSex } from "@hatchport/domain";
import type { LucideIcon } from "lucide-react-native";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import Mars from "lucide-react-native/icons/mars";
import Venus from "lucide-react-native/icons/venus";

export const SEX_ICONS: Record<ItemSex, LucideIcon> = {
  male: Mars,
  female: Venus,
  unknown: CircleQuestionMark,
};
