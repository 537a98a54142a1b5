import FormChips from '../../../components/form/FormChips';
import FormField from '../../../components/form/FormField';
import FormTextField from '../../../components/form/FormTextField';
import Section from '../../../components/Section';
import PhotoPicker from '../../../containers/PhotoPicker';
import { OUTCOME_CATEGORY_LABELS } from '../../../domain/labels';
import { MAX_OUTCOME_TEXT_LENGTH } from '../../../domain/outcomes';
import { MAX_PHOTO_COUNT } from '../../../domain/photos';
import { sanitizeText } from '../../../domain/validation';
import { formatInteger } from '../../../utils/formatNumbers';
import PartsField from './PartsField';
import ResultFields from './ResultFields';

function formatLength(text) {
  return `${formatInteger(sanitizeText(text).length)} / ${formatInteger(MAX_OUTCOME_TEXT_LENGTH)}`;
}

const OutcomeFields = ({ form, visiblePhotos, photoSources }) => {
  const { finding, workDone, photos } = form.values;
  const pendingCount =
    photoSources.pendingCount + photos.length - visiblePhotos.length;

  const removePhoto = photoId =>
    form.updateFieldValue('photos', latestPhotos =>
      latestPhotos.filter(photo => photo.id !== photoId),
    );

  return (
    <>
      <Section title="What did you find?">
        <FormChips
          name="category"
          groupLabel="Category"
          labelsByValue={OUTCOME_CATEGORY_LABELS}
        />
      </Section>
      <FormTextField
        multiline
        name="finding"
        label="Finding"
        hint={formatLength(finding)}
        placeholder="What you saw and measured"
      />
      <FormTextField
        multiline
        name="workDone"
        label="Work done"
        hint={workDone === '' ? 'Optional' : formatLength(workDone)}
        placeholder="What you repaired or replaced"
      />
      <Section title="Parts">
        <PartsField />
      </Section>
      <Section
        title="Photos"
        detail={`${visiblePhotos.length} of ${MAX_PHOTO_COUNT}`}
      >
        <FormField name="photos">
          <PhotoPicker
            photoIds={visiblePhotos.map(photo => photo.id)}
            maxCount={MAX_PHOTO_COUNT}
            sources={{ ...photoSources, pendingCount }}
            onRemove={removePhoto}
          />
        </FormField>
      </Section>
      <Section title="Result">
        <ResultFields />
      </Section>
    </>
  );
};

export default OutcomeFields;
