/** The one subject of the tests' own questions. */
export const CARDIOLOGY = {
  id: 'cardiologia',
  name: 'Cardiologia',
  topics: [{ id: 'aritmie', name: 'Aritmie' }],
};
