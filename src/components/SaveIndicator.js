import { MAX_CHROME_FONT_SCALE } from '../theme';
import Badge from './Badge';
import IconLabel from './IconLabel';

/** The header's autosave state. */
const SaveIndicator = ({ hasFailed }) =>
  hasFailed ? (
    <Badge tone="danger" icon="alert-circle" label="Not saved" />
  ) : (
    <IconLabel
      icon="check"
      label="Saved"
      color="onHeaderMuted"
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
    />
  );

export default SaveIndicator;
