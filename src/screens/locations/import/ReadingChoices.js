import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import Dialog from '../../../components/Dialog';
import Failure from '../../../components/Failure';
import MenuRow from '../../../components/MenuRow';
import SearchBox from '../../../components/SearchBox';
import Select from '../../../components/Select';
import Text from '../../../components/Text';
import { findCoordinateSystems } from '../../../services/api/imports';

const ANSWERS = {
  dateOrder: { label: 'Dates', titles: { dmy: 'Day first', mdy: 'Month first' } },
  decimalMark: { label: 'Numbers', titles: { '.': 'Decimal point', ',': 'Decimal comma' } },
  letterO: { label: 'O in a longitude', titles: { E: 'East', W: 'West' } },
};

const optionsOf = (titles) => Object.entries(titles).map(([value, title]) => ({ value, title }));

const SystemPicker = ({ title, onChoose, onClose }) => {
  const [search, setSearch] = useState('');
  const {
    data = [],
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['coordinateSystems', search],
    queryFn: ({ signal }) => findCoordinateSystems(search, signal),
    placeholderData: keepPreviousData,
  });
  const choose = (crs) => {
    onClose();
    onChoose(crs);
  };
  const whileEmpty = isFetching ? 'Searching…' : 'Nothing matches.';
  return (
    <Dialog title={title} onClose={onClose}>
      <SearchBox label="Search" value={search} autoFocus onChange={setSearch} />
      <Failure error={error} onRetry={refetch} />
      {data.map(({ crs, name, area }) => (
        <MenuRow
          key={crs}
          title={name}
          detail={`${crs} · ${area.split(/ - |[;.]/)[0]}`}
          icon="globe-outline"
          onPress={() => choose(crs)}
        />
      ))}
      {!data.length && !error && (
        <Text kind="secondary">
          {search.trim()
            ? whileEmpty
            : 'Type its name, country or EPSG code, such as British National Grid or UTM 32N.'}
        </Text>
      )}
    </Dialog>
  );
};

/** How the file is read, wherever that can be chosen: its sheet, encoding and coordinate system, and earlier answers. */
const ReadingChoices = ({ reading, choices, onChoose }) => {
  const { sheets = [], encodings, encodingRows = [], needsCrs, crsName, answers } = reading;
  const select = (choice, label, options) => (
    <Select
      key={choice}
      label={label}
      options={options}
      value={choices[choice] ?? reading[choice] ?? answers?.[choice]}
      onChange={(value) => onChoose(choice, value)}
    />
  );
  return (
    <>
      {sheets.length > 1 &&
        select(
          'sheet',
          'Sheet',
          sheets.map((title) => ({ value: title, title })),
        )}
      {encodings && select('encoding', 'Text encoding', encodings)}
      {encodingRows.length > 0 && <Text kind="caption">Change the encoding if these letters look wrong.</Text>}
      {encodingRows.map(({ row, text }) => (
        <Text key={row}>{`Row ${row}: ${text}`}</Text>
      ))}
      {Boolean(needsCrs || crsName) && (
        <Select
          label="Coordinate system"
          options={crsName ? [{ value: crsName, title: crsName }] : []}
          value={crsName}
          Picker={SystemPicker}
          onChange={(crs) => onChoose('crs', crs)}
        />
      )}
      {Object.keys(answers ?? {}).map((choice) =>
        select(choice, ANSWERS[choice].label, optionsOf(ANSWERS[choice].titles)),
      )}
    </>
  );
};

export default ReadingChoices;
