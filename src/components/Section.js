import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import SectionHeader from './SectionHeader';

const Section = ({ title, detail, children }) => (
  <View style={styles.section}>
    <SectionHeader title={title} detail={detail} />
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
});

export default Section;
