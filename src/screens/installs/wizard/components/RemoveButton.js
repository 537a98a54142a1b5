import { useState } from 'react';
import Button from '../../../../components/Button';
import ConfirmSheet from '../../../../components/ConfirmSheet';

/** A destructive button that first opens `Confirmation` with the remaining props. */
const RemoveButton = ({ label, Confirmation = ConfirmSheet, ...props }) => {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={label}
        icon="trash-can-outline"
        variant="dangerLink"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Confirmation {...props} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
};

export default RemoveButton;
