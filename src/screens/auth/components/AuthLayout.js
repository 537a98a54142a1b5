import { StyleSheet, View } from 'react-native';
import ErrorNotice from '../../../components/ErrorNotice';
import FormContent from '../../../components/form/FormContent';
import Header from '../../../components/Header';
import HeaderExtension from '../../../components/HeaderExtension';
import Logo from '../../../components/Logo';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { spacing } from '../../../theme';

const Brand = () => (
  <HeaderExtension>
    <View style={styles.brand}>
      <Logo color="onHeader" />
      <Text role="heading" variant="hero" color="onHeader">
        Inrush
      </Text>
      <Text color="onHeaderMuted">Know the fault before you knock.</Text>
    </View>
  </HeaderExtension>
);

/** A first screen shows the brand. With `onBack`, a later step shows `title` in the header instead. */
const AuthLayout = ({ form, title, detail, onBack, children }) => (
  <Screen
    hasHeaderExtension={!onBack}
    header={onBack && <Header title={title} onBack={onBack} />}
  >
    <FormContent form={form}>
      {!onBack && <Brand />}
      <View style={!onBack && styles.introduction}>
        {!onBack && (
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
        )}
        <Text color="textMuted">{detail}</Text>
      </View>
      {form.submitError && <ErrorNotice code={form.submitError.code} />}
      {children}
    </FormContent>
  </Screen>
);

const styles = StyleSheet.create({
  brand: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
  },
  introduction: { marginTop: spacing.sm },
});

export default AuthLayout;
