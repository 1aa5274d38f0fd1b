import Banner from '../Banner';

/** A failure that belongs to no single field. It renders nothing without a `message`. */
const FormError = ({ message }) => (message ? <Banner tone="danger" message={message} /> : null);

export default FormError;
