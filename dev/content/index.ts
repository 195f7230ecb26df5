import type {
  AuthoredQuestion,
  AuthoredSimulation,
  Subject,
} from '../../core/records/content';
import simulationsFile from './simulations.json';
import cardiologia from './subjects/cardiologia-e-cardiochirurgia.json';
import chirurgia from './subjects/chirurgia-generale.json';
import diagnostica from './subjects/diagnostica-per-immagini-e-medicina-nucleare.json';
import ematologia from './subjects/ematologia.json';
import endocrinologia from './subjects/endocrinologia.json';
import gastroenterologia from './subjects/gastroenterologia.json';
import ginecologia from './subjects/ginecologia-e-ostetricia.json';
import igiene from './subjects/igiene-epidemiologia-e-statistica.json';
import infettive from './subjects/malattie-infettive.json';
import nefrologia from './subjects/nefrologia.json';
import neurologia from './subjects/neurologia-e-neurochirurgia.json';
import otorinolaringoiatria from './subjects/otorinolaringoiatria.json';
import pediatria from './subjects/pediatria.json';
import pneumologia from './subjects/pneumologia-e-chirurgia-toracica.json';

/** A simulation as staff write it: with its password, not the hash. */
export type SampleSimulation = Omit<AuthoredSimulation, 'passwordHash'> & {
  password: string;
};

export interface SampleContent {
  subjects: Subject[];
  questions: AuthoredQuestion[];
  simulations: SampleSimulation[];
}

const subjectFiles: SampleContent[] = [
  cardiologia,
  chirurgia,
  diagnostica,
  ematologia,
  endocrinologia,
  gastroenterologia,
  ginecologia,
  igiene,
  infettive,
  nefrologia,
  neurologia,
  otorinolaringoiatria,
  pediatria,
  pneumologia,
];

function withImagesFromContentRoot(
  question: AuthoredQuestion,
): AuthoredQuestion {
  return {
    ...question,
    images: question.images.map(path => path.replace(/^\.\.\//, '')),
  };
}

/** Every sample file merged. Image paths are relative to dev/content. */
export const sampleContent: SampleContent = {
  subjects: subjectFiles.flatMap(file => file.subjects),
  questions: subjectFiles
    .flatMap(file => file.questions)
    .map(withImagesFromContentRoot),
  simulations: simulationsFile.simulations,
};
