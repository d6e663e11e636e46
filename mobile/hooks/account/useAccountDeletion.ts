import { AppError, signInSchema } from "@hatchport/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import Trash from "lucide-react-native/icons/trash";
import { useForm, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { deleteAccount } from "@/services/account/accountDeletionService";
import { countDealsByStatus, DEALS } from "@/services/deals/dealService";

import { useLocalQuery } from "../useLocalQuery";
import { requestConfirmation, showToast } from "../useOverlays";
import { useSessionMutation } from "../useSessionMutation";

const passwordSchema = signInSchema.pick({ password: true });

interface AccountDeletionForm {
  control: Control<{ password: string }>;
  isPending: boolean;
  submitForm(): Promise<void>;
}

/** Asks once more and deletes the account. A failure is shown at the password field. */
export function useAccountDeletionForm(): AccountDeletionForm {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { password: "" },
  });
  const deletion = useSessionMutation(deleteAccount, { hasInlineError: true });

  const submitForm = handleSubmit(async ({ password }) => {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      isDestructive: true,
      title: t("deleteAccount.confirmTitle"),
      message: t("deleteAccount.irreversible"),
      confirmLabel: t("common.delete"),
    });
    if (!isConfirmed) return;
    // Signing out switches the interface to the device's language.
    const successMessage = t("deleteAccount.done");
    try {
      await deletion.mutateAsync(password);
      showToast({ message: successMessage });
    } catch (error) {
      const code = error instanceof AppError ? error.code : "unknown";
      setError("password", { message: code === "wrongCredentials" ? "wrongPassword" : code });
    }
  });
  return { control, isPending: deletion.isPending, submitForm };
}

/** Counts the open deals that deleting the account would cancel, and those that it would leave open. */
export function useAffectedDealCounts(): { unpaidCount: number; paidCount: number } {
  const { data: counts } = useLocalQuery(
    { collections: [DEALS], key: ["affectedDeals"] },
    countDealsByStatus,
  );
  return {
    unpaidCount: counts ? counts.negotiating.dealCount + counts.agreed.dealCount : 0,
    paidCount: counts ? counts.paid.dealCount + counts.shipped.dealCount : 0,
  };
}
