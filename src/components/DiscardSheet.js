import ConfirmSheet from './ConfirmSheet';

/** Takes the `confirmation` of `useLeaveGuard` as its props. */
const DiscardSheet = props => (
  <ConfirmSheet
    title="Leave without saving?"
    detail="Your latest changes aren't saved yet."
    cancelLabel="Keep editing"
    confirmLabel="Leave"
    {...props}
  />
);

export default DiscardSheet;
