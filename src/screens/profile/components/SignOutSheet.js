import { useDispatch, useSelector } from 'react-redux';
import ConfirmSheet from '../../../components/ConfirmSheet';
import Notice from '../../../components/Notice';
import { signOut } from '../../../store/auth';
import { selectUnsentCount } from '../../../store/outbox';
import { formatCount } from '../../../utils/formatNumbers';

const SignOutSheet = ({ onClose }) => {
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectUnsentCount);

  return (
    <ConfirmSheet
      title="Sign out of Inrush?"
      detail="You'll need a signal and your password to sign back in."
      cancelLabel="Stay signed in"
      confirmLabel="Yes, sign out"
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          title={`${formatCount(unsentCount, 'change')} not sent yet`}
          detail="Your work stays on this phone and sends the next time you sign in."
        />
      )}
    </ConfirmSheet>
  );
};

export default SignOutSheet;
