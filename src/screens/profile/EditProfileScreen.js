import { useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import DiscardSheet from '../../components/DiscardSheet';
import ErrorNotice from '../../components/ErrorNotice';
import FormContent from '../../components/form/FormContent';
import FormTextField from '../../components/form/FormTextField';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { profileFormSchema } from '../../domain/accounts';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePhotoSources } from '../../hooks/usePhotoSources';
import { saveProfile } from '../../store/profile';
import { selectUser } from '../../store/session';
import ProfilePhotoField from './components/ProfilePhotoField';

const EditProfileScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const { displayName, phone, photoId } = useSelector(selectUser);
  const phoneFieldRef = useRef(null);

  const form = useForm({
    schema: profileFormSchema,
    initialValues: {
      displayName,
      phone: phone ?? '',
      photo: photoId && { id: photoId },
    },
    onSubmit: async profile => {
      await dispatch(saveProfile(profile));
      leaveGuard.allowLeaving();
      navigation.goBack();
    },
  });
  const leaveGuard = useLeaveGuard(form.dirty);
  const photoSources = usePhotoSources(photo =>
    form.setFieldValue('photo', photo),
  );
  const isAddingPhoto = photoSources.pendingCount > 0;

  return (
    <Screen
      hasHeaderExtension
      header={<Header title="Edit profile" onClose={navigation.goBack} />}
      footer={
        <Button
          label="Save"
          isLoading={form.isSubmitting || isAddingPhoto}
          disabled={isAddingPhoto}
          onPress={form.submitForm}
        />
      }
    >
      <FormContent form={form}>
        <ProfilePhotoField displayName={displayName} sources={photoSources} />
        {form.submitError && <ErrorNotice code={form.submitError.code} />}
        <FormTextField
          name="displayName"
          label="Name"
          autoCapitalize="words"
          autoComplete="name"
          nextFieldRef={phoneFieldRef}
        />
        <FormTextField
          ref={phoneFieldRef}
          name="phone"
          label="Phone"
          hint="Optional"
          inputMode="tel"
          autoComplete="tel"
          enterKeyHint="done"
        />
        <Text variant="caption" color="textMuted">
          Your e-mail, company and trade come from your invitation.
        </Text>
      </FormContent>
      {leaveGuard.confirmation && <DiscardSheet {...leaveGuard.confirmation} />}
    </Screen>
  );
};

export default EditProfileScreen;
