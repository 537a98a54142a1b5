import { useDispatch } from 'react-redux';
import ConfirmSheet from '../../../components/ConfirmSheet';
import { queueSiteDeletion } from '../../../store/siteActions';
import { formatAddress } from '../formatSites';

const DeleteDraftSheet = ({ site, onDeleted, onClose }) => {
  const dispatch = useDispatch();
  const address = formatAddress(site.address);

  const deleteDraft = async () => {
    await dispatch(queueSiteDeletion({ id: site.id, address }));
    onDeleted?.();
  };

  return (
    <ConfirmSheet
      title="Delete this draft?"
      detail={`${address} is removed for your whole company, with its panels and photos.`}
      cancelLabel="Keep draft"
      confirmLabel="Delete"
      onConfirm={deleteDraft}
      onClose={onClose}
    />
  );
};

export default DeleteDraftSheet;
