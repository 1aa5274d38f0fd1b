import { useEffect, useRef } from 'react';

import TextField from '../TextField';

/** A TextField of a long form. It takes focus when `error` appears, which scrolls it into view. */
const ValidatedField = ({ error, ...fieldProps }) => {
  const inputRef = useRef(null);

  useEffect(() => {
    if (error) inputRef.current.focus();
  }, [error]);

  return <TextField ref={inputRef} error={error} {...fieldProps} />;
};

export default ValidatedField;
