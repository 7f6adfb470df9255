import { useMutation } from '@tanstack/react-query';
import { useErrorText } from '@/hooks/use-error-text';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** Confirms a request. Open while mounted; closes on success and shows a failure in place. */
export function ConfirmDialog({ destructive = true, onConfirm, onClose, ...texts }: ConfirmDialogProps) {
  const { getErrorText } = useErrorText();
  const { mutate, isPending, error } = useMutation({ mutationFn: onConfirm, onSuccess: () => onClose() });
  return (
    <Dialog
      {...texts}
      visible
      destructive={destructive}
      loading={isPending}
      error={error && getErrorText(error)}
      onConfirm={() => mutate()}
      onClose={onClose}
    />
  );
}
