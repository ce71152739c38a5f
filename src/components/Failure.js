import Button from './Button';
import Notice from './Notice';

/** Why something did not load, and a button that asks again. Renders nothing without an `error`. */
const Failure = ({ error, onRetry }) =>
  error ? (
    <>
      <Notice>{error.message}</Notice>
      <Button title="Try again" look="secondary" onPress={() => onRetry()} />
    </>
  ) : null;

export default Failure;
