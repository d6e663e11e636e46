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

/**
 * Hides a modal from screen readers while a nested one covers it. React Native for Web removes only its
 * `dialog` role, which leaves an invalid `aria-modal`.
 */
export function TransparentModal({ visible = true, children, ...props }: ModalProps): ReactElement {
  const setParentNestedCount = useContext(NestedCountContext);
  const [nestedCount, setNestedCount] = useState(0);

  useEffect(() => {
    if (!visible || !setParentNestedCount) return undefined;
    setParentNestedCount((count) => count + 1);
    return () => setParentNestedCount((count) => count - 1);
  }, [visible, setParentNestedCount]);

  return (
    <Modal transparent animationType="fade" visible={visible} aria-hidden={nestedCount > 0} {...props}>
      <NestedCountContext value={setNestedCount}>{children}</NestedCountContext>
    </Modal>
  );
}
