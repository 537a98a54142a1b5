import { getErrorMessage } from '../domain/errorMessages';
import Notice from './Notice';

const ErrorNotice = ({ code }) => (
  <Notice tone="danger" icon="alert-circle" {...getErrorMessage(code)} />
);

export default ErrorNotice;
