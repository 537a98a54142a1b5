import { useFormikContext } from 'formik';
import { Platform, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Card from '../../../../components/Card';
import FormTextField from '../../../../components/form/FormTextField';
import IconLabel from '../../../../components/IconLabel';
import SiteMapView from '../../../../components/SiteMapView';
import { parsePin, toPinValues } from '../../../../domain/siteDetails';
import { usePlatform } from '../../../../hooks/usePlatform';
import { selectPosition } from '../../../../store/device';
import { spacing } from '../../../../theme';
import FieldRow from './FieldRow';
import LocationButton from './LocationButton';

// The numeric keypads of iOS have no minus sign.
const COORDINATE_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

/** Until a pin is set, the map starts at the phone, or else at another of the company's sites. */
const selectDefaultMapCenter = state =>
  selectPosition(state) ?? Object.values(state.records.sites)[0];

const PinField = () => {
  const { maps } = usePlatform();
  const { values, setValues } = useFormikContext();
  const defaultMapCenter = useSelector(selectDefaultMapCenter);
  const pin = parsePin(values);
  const mapCenter = maps.isAvailable && (pin ?? defaultMapCenter);

  const setPin = point =>
    setValues(latestValues => ({ ...latestValues, ...toPinValues(point) }));

  return (
    <Card padding="none">
      {mapCenter && (
        <SiteMapView
          lat={mapCenter.lat}
          lng={mapCenter.lng}
          label="Map with the site's pin"
          height={160}
          onPinMove={setPin}
        />
      )}
      <View style={styles.body}>
        {mapCenter && (
          <IconLabel
            icon={pin ? 'check-circle' : 'gesture-tap'}
            color={pin ? 'success' : 'textMuted'}
            label={
              pin
                ? 'Pin set. Drag it or tap the map to adjust.'
                : 'Not set yet. Drag the pin or tap the map.'
            }
          />
        )}
        <LocationButton onLocate={setPin} />
        <FieldRow>
          <FormTextField
            name="lat"
            label="Latitude"
            keyboardType={COORDINATE_KEYBOARD}
          />
          <FormTextField
            name="lng"
            label="Longitude"
            keyboardType={COORDINATE_KEYBOARD}
          />
        </FieldRow>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.card },
});

export default PinField;
