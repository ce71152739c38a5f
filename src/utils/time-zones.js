// Some browsers still list these zones under the names that they had before.
const PRESENT_NAMES = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Buenos_Aires': 'America/Argentina/Buenos_Aires',
  'America/Catamarca': 'America/Argentina/Catamarca',
  'America/Coral_Harbour': 'America/Atikokan',
  'America/Cordoba': 'America/Argentina/Cordoba',
  'America/Godthab': 'America/Nuuk',
  'America/Indianapolis': 'America/Indiana/Indianapolis',
  'America/Jujuy': 'America/Argentina/Jujuy',
  'America/Louisville': 'America/Kentucky/Louisville',
  'America/Mendoza': 'America/Argentina/Mendoza',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Europe/Kiev': 'Europe/Kyiv',
  'Pacific/Enderbury': 'Pacific/Kanton',
  'Pacific/Ponape': 'Pacific/Pohnpei',
  'Pacific/Truk': 'Pacific/Chuuk',
};

const spaced = (zone) => zone.replace(/_/g, ' ');

/** A chooser's options for these zones, each under its present name, and found by its former one too. */
export const zoneOptions = (zones) =>
  [...new Set(zones.map(presentZoneName))].sort().map((value) => {
    const former = Object.keys(PRESENT_NAMES).find((name) => PRESENT_NAMES[name] === value);
    return { value, title: spaced(value), detail: former && `Formerly ${spaced(former)}` };
  });

export const presentZoneName = (zone) => PRESENT_NAMES[zone] ?? zone;
