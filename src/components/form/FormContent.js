import { FormikProvider } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../theme';
import { BottomInset } from '../Screen';
import { FieldViewsContext } from './FieldViewsContext';

// Leaves room for a field's error or the next control above the keyboard.
const KEYBOARD_CLEARANCE = 88;

/** A screen's scrolling body for a `form` from `useForm`. A refused submit scrolls to the first error. */
const FormContent = ({ form, children }) => {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const [fieldViews] = useState(() => new Map());
  const isMotionReduced = useReducedMotion();

  const scrollToFirstError = useEffectEvent(() => {
    const [firstName] = Object.keys(form.errors);
    fieldViews.get(firstName)?.measureLayout(contentRef.current, (x, y) => {
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, y - spacing.xl * 2),
        animated: !isMotionReduced,
      });
    });
  });

  useEffect(() => {
    if (form.submitCount > 0 && !form.isSubmitting) {
      scrollToFirstError();
    }
  }, [form.submitCount, form.isSubmitting]);

  return (
    <FormikProvider value={form}>
      <FieldViewsContext value={fieldViews}>
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
        >
          <View ref={contentRef} collapsable={false} style={styles.content}>
            {children}
          </View>
          <BottomInset />
        </KeyboardAwareScrollView>
      </FieldViewsContext>
    </FormikProvider>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});

export default FormContent;
