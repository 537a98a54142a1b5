import { useSelector } from 'react-redux';
import EmptyState from '../../../components/EmptyState';
import { selectIsOffline } from '../../../store/connection';

const EmptyInstalls = ({ isSearching }) => {
  const isOffline = useSelector(selectIsOffline);

  if (!isSearching) {
    return (
      <EmptyState
        icon="home-lightning-bolt-outline"
        title="No installs yet"
        detail="Tap New install to map your first panel. It works with no signal."
      />
    );
  }
  return (
    <EmptyState
      icon="magnify"
      title="No sites match"
      detail={
        isOffline
          ? 'With no signal, only the sites on this phone are searched.'
          : "Try the street, the town or the customer's first name."
      }
    />
  );
};

export default EmptyInstalls;
