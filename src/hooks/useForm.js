import { getIn, setIn, useFormik, useFormikContext } from 'formik';
import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import * as v from 'valibot';
import { getFieldErrors } from '../domain/validation';

function announceFirstError(errors) {
  const [message] = Object.values(errors);
  if (message) {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/**
 * Returns a Formik form that validates with the valibot `schema`; its `errors` are keyed by dot
 * path. `onSubmit` receives the parsed values, and its rejection becomes the form's `submitError`.
 */
export function useForm({ schema, initialValues, onSubmit }) {
  const isSubmittingRef = useRef(false);

  const form = useFormik({
    initialValues,
    validate: values => getFieldErrors(schema, values),
    onSubmit: async (values, { setStatus }) => {
      setStatus(undefined);
      try {
        await onSubmit(v.parse(schema, values));
      } catch (error) {
        setStatus(error);
      }
    },
  });

  // The return key and the button can both submit, and Formik does not prevent overlap.
  const submitForm = async () => {
    if (!isSubmittingRef.current) {
      isSubmittingRef.current = true;
      announceFirstError(getFieldErrors(schema, form.values));
      await form.submitForm();
      isSubmittingRef.current = false;
    }
  };

  // setValues reads the last rendered values, so it would lose one of two updates between renders.
  const updateFieldValue = (name, getNewValue) =>
    form.setFormikState(state =>
      setIn(state, `values.${name}`, getNewValue(getIn(state.values, name))),
    );

  return { ...form, submitForm, updateFieldValue, submitError: form.status };
}

/** Returns the value of the field at the dot path `name`, and its error once a submit was attempted. */
export function useFormField(name) {
  const { values, errors, submitCount, setFieldValue } = useFormikContext();
  return {
    value: getIn(values, name),
    error: submitCount > 0 ? errors[name] : undefined,
    setValue: value => setFieldValue(name, value),
  };
}
