import { foldForSearch } from '@field-service/rules';
import { useMemo } from 'react';
import { wordsOf } from '../utils/filters';
import SearchDialog from './SearchDialog';

const finderOf = (options) => {
  const texts = options.map((option) => foldForSearch(`${option.title} ${option.detail ?? ''}`));
  return (search) => {
    const words = wordsOf(search);
    return options.filter((_, index) => words.every((word) => texts[index].includes(word)));
  };
};

/** A searchable dialog of `options`, each `{value, title, detail?}`. Choosing one closes it. */
const Chooser = ({ options, onChoose, ...props }) => {
  const find = useMemo(() => finderOf(options), [options]);
  return <SearchDialog find={find} onChoose={({ value }) => onChoose(value)} {...props} />;
};

export default Chooser;
