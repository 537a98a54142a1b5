const TRADE_TINT_ALPHA = '21';

/** Returns each trade's color and its translucent `<trade>Tint`. */
function addTradeTints(tradeColors) {
  const tints = Object.entries(tradeColors).map(([trade, color]) => [
    `${trade}Tint`,
    color + TRADE_TINT_ALPHA,
  ]);
  return { ...tradeColors, ...Object.fromEntries(tints) };
}

const sharedColors = {
  transparent: 'transparent',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#C9DCF5',
  headerTile: '#FFFFFF1F',
  headerTrack: '#FFFFFF47',
  headerWell: '#00000033',
  logoSpark: '#FF8A42',
  switchThumb: '#FFFFFF',
  pending: '#DDA114',
  media: '#000000',
  scrim: '#121A26B8',
  onMedia: '#FFFFFF',
  onBreaker: '#FFFFFF',
};

export const lightColors = {
  ...sharedColors,
  header: '#0A4A94',
  background: '#F1F3F8',
  card: '#FFFFFF',
  border: '#DDE2EB',
  inputBorder: '#8792A3',
  text: '#121A26',
  textMuted: '#566173',
  neutral: '#566173',
  neutralTint: '#E9ECF3',
  primary: '#0B5CB8',
  primaryTint: '#E4EEFB',
  onPrimary: '#FFFFFF',
  accent: '#B93D06',
  accentTint: '#FDECE1',
  success: '#13703A',
  successTint: '#E0F4E7',
  warning: '#7D5200',
  warningTint: '#FDF1CF',
  danger: '#BD2029',
  dangerTint: '#FDE8E9',
  shadow: '#121A2633',
  breaker: '#232C3B',
  ...addTradeTints({
    hvac: '#086D80',
    plumbing: '#1D57CC',
    well: '#5443C9',
    septic: '#4A6E12',
    appliance: '#A02C82',
    electrical: '#855700',
  }),
};

export const darkColors = {
  ...sharedColors,
  header: '#0D2747',
  background: '#0C1119',
  card: '#171E2A',
  border: '#2A3444',
  inputBorder: '#66748A',
  text: '#EEF2F8',
  textMuted: '#9FABBD',
  neutral: '#9FABBD',
  neutralTint: '#232C3B',
  primary: '#74B2FF',
  primaryTint: '#172C48',
  onPrimary: '#06182E',
  accent: '#FF9A5C',
  accentTint: '#3A2415',
  success: '#5FD48C',
  successTint: '#143122',
  warning: '#F3C653',
  warningTint: '#352B0E',
  danger: '#FF8F94',
  dangerTint: '#3C1A1E',
  shadow: '#00000099',
  breaker: '#46546B',
  ...addTradeTints({
    hvac: '#55CFE4',
    plumbing: '#86B0FF',
    well: '#B0A6FF',
    septic: '#ACD467',
    appliance: '#F396D8',
    electrical: '#F3C653',
  }),
};
