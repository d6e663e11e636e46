import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from "react";
import { Modal, type ModalProps } from "react-native";

/** Updates the enclosing modal's count of the visible modals that are nested in it. */
const NestedCountContext = createContext<Dispatch<SetStateAction<number>> | undefined>(undefined);

/** False until the enclosing modal has finished fading in. */
const IsParentShownContext = createContext(true);

/**
 * Corrects two faults of React Native for Web in nested modals:
 * - It gives the `dialog` role, the focus trap and Escape to the modal that finished appearing last, so a
 *   nested modal waits for its parent's fade-in.
 * - It leaves an invalid `aria-modal` on a covered modal, so that one is hidden from screen readers.
 */
export function TransparentModal({
  visible = true,
  onShow,
  onDismiss,
  children,
  ...props
}: ModalProps): ReactElement {
  const setParentNestedCount = useContext(NestedCountContext);
  const isVisible = useContext(IsParentShownContext) && visible;
  const [nestedCount, setNestedCount] = useState(0);
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    if (!isVisible || !setParentNestedCount) return undefined;
    setParentNestedCount((count) => count + 1);
    return () => setParentNestedCount((count) => count - 1);
  }, [isVisible, setParentNestedCount]);

  return (
    <Modal
      transparent
      animationType="fade"
      visible={isVisible}
      aria-hidden={nestedCount > 0}
      onShow={(event) => {
        setIsShown(true);
        onShow?.(event);
      }}
      onDismiss={() => {
        setIsShown(false);
        onDismiss?.();
      }}
      {...props}
    >
      <IsParentShownContext value={isShown}>
        <NestedCountContext value={setNestedCount}>{children}</NestedCountContext>
      </IsParentShownContext>
    </Modal>
  );
}
