import Badge from '../components/Badge';
import { useClockValue } from '../hooks/useClockValue';
import { formatMinutesAndSeconds } from '../utils/formatTime';

const Countdown = ({ job }) => {
  // The clock offset is accurate to a second or two, so a new offer could otherwise exceed 15:00.
  const remainingTime = useClockValue(now => {
    const startTime = Math.max(now, Date.parse(job.offeredAt));
    return formatMinutesAndSeconds(
      (Date.parse(job.expiresAt) - startTime) / 1000,
    );
  });

  return (
    <Badge
      isTabular
      tone="accent"
      icon="timer-outline"
      label={`${remainingTime} left`}
    />
  );
};

export default Countdown;
