import ButtonRow from './ButtonRow';
import Sheet from './Sheet';

/** Asks before a destructive action. It closes first, because a failure's toast would be hidden beneath it. */
const ConfirmSheet = ({
  cancelLabel = 'Cancel',
  confirmLabel,
  onConfirm,
  onClose,
  children,
  ...props
}) => {
  const handleConfirm = () => {
    onClose();
    return onConfirm();
  };

  return (
    <Sheet onClose={onClose} {...props}>
      {children}
      <ButtonRow
        isEvenlySplit
        secondary={{ label: cancelLabel, onPress: onClose }}
        primary={{
          label: confirmLabel,
          variant: 'danger',
          onPress: handleConfirm,
        }}
      />
    </Sheet>
  );
};

export default ConfirmSheet;
