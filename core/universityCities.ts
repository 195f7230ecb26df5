import { foldText } from './foldText';

/** Where Italy's medical schools are. */
const CITIES: readonly string[] = [
  'Ancona',
  'Bari',
  'Bologna',
  'Bolzano',
  'Brescia',
  'Cagliari',
  'Campobasso',
  'Caserta',
  'Catania',
  'Catanzaro',
  'Chieti',
  'Cosenza',
  'Enna',
  'Ferrara',
  'Firenze',
  'Foggia',
  'Forlì',
  'Genova',
  'L’Aquila',
  'Latina',
  'Lecce',
  'Messina',
  'Milano',
  'Modena',
  'Monza',
  'Napoli',
  'Novara',
  'Padova',
  'Palermo',
  'Parma',
  'Pavia',
  'Perugia',
  'Pisa',
  'Potenza',
  'Ravenna',
  'Reggio Emilia',
  'Roma',
  'Salerno',
  'Sassari',
  'Siena',
  'Taranto',
  'Torino',
  'Trento',
  'Treviso',
  'Trieste',
  'Udine',
  'Varese',
  'Verona',
];

/** The cities with a word that starts as typed; none once one is written out. */
export function suggestedCities(typed: string): string[] {
  const start = foldText(typed.trim());
  if (start === '' || CITIES.includes(typed.trim())) return [];
  return CITIES.filter(city => {
    const name = foldText(city);
    return [name, ...name.split(/[ ']/)].some(word => word.startsWith(start));
  });
}
