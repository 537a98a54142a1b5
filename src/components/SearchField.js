import Icon from './Icon';
import IconButton from './IconButton';
import TextField from './TextField';

const SearchField = ({ label, value, onChangeText }) => (
  <TextField
    label={label}
    placeholder={label}
    value={value}
    onChangeText={onChangeText}
    autoCorrect={false}
    enterKeyHint="search"
    leading={<Icon name="magnify" size={24} />}
    trailing={
      value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          color="textMuted"
          onPress={() => onChangeText('')}
        />
      )
    }
  />
);

export default SearchField;
