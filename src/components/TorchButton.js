import IconButton from './IconButton';

const TorchButton = ({ isOn, onChange }) => (
  <IconButton
    icon={isOn ? 'flashlight' : 'flashlight-off'}
    label={isOn ? 'Turn flashlight off' : 'Turn flashlight on'}
    color={isOn ? 'logoSpark' : 'onMedia'}
    onPress={() => onChange(!isOn)}
  />
);

export default TorchButton;
