import type { ReactElement } from "react";
import { Modal, type ModalProps } from "react-native";

/** A modal without a background that covers the whole window, Android's system bars included. */
export function TransparentModal(props: ModalProps): ReactElement {
  return <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" {...props} />;
}
