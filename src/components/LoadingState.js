import { getErrorMessage } from '../domain/errorMessages';
import Button from './Button';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

/** What a screen shows while it has no cached data. `request` comes from `useRequest`. */
const LoadingState = ({
  request: { error, isRefreshing, refresh },
  hasBody,
}) => {
  if (!error) {
    return <Skeleton hasBody={hasBody} />;
  }
  return (
    <EmptyState
      icon={
        error.code === 'network_error'
          ? 'cloud-off-outline'
          : 'alert-circle-outline'
      }
      {...getErrorMessage(error.code)}
    >
      <Button
        label="Try again"
        icon="refresh"
        isLoading={isRefreshing}
        onPress={refresh}
      />
    </EmptyState>
  );
};

export default LoadingState;
