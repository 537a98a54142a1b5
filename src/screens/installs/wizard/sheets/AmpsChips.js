import Chip from '../../../../components/Chip';
import ChipRow from '../../../../components/ChipRow';
import { useFormField } from '../../../../hooks/useForm';
import { formatAmps } from '../../../../utils/formatNumbers';

/** Fills the text field `name` with one of `ratings`. */
const AmpsChips = ({ name, ratings }) => {
  const { value, setValue } = useFormField(name);

  return (
    <ChipRow label="Common sizes">
      {ratings.map(amps => (
        <Chip
          key={amps}
          label={formatAmps(amps)}
          isSelected={value === String(amps)}
          onPress={() => setValue(String(amps))}
        />
      ))}
    </ChipRow>
  );
};

export default AmpsChips;
