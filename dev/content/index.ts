import simulationsFile from "./simulations.json";
import cardiologia from "./subjects/cardiologia-e-cardiochirurgia.json";
import otorinolaringoiatria from "./subjects/otorinolaringoiatria.json";
import pneumologia from "./subjects/pneumologia-e-chirurgia-toracica.json";

export interface SampleSubject {
  id: string;
  name: string;
  topics: { id: string; name: string }[];
}

export interface SampleQuestion {
  id: string;
  subjectId: string;
  topicId: string;
  stem: string;
  options: string[];
  correctIndex: number;
  commentary: string;
  images: string[];
  free: boolean;
  published: boolean;
}

/** A simulation as staff write it: with its password, not the hash. */
export interface SampleSimulation {
  id: string;
  title: string;
  questionIds: string[];
  durationMin: number;
  password: string;
  instructions: string;
  free: boolean;
  publishedAt: string;
}

export interface SampleContent {
  subjects: SampleSubject[];
  questions: SampleQuestion[];
  simulations: SampleSimulation[];
}

const subjectFiles: SampleContent[] = [
  cardiologia,
  otorinolaringoiatria,
  pneumologia,
];

function withImagesFromContentRoot(question: SampleQuestion): SampleQuestion {
  return {
    ...question,
    images: question.images.map((path) => path.replace(/^\.\.\//, "")),
  };
}

/** Every sample file merged. Image paths are relative to dev/content. */
export const sampleContent: SampleContent = {
  subjects: subjectFiles.flatMap((file) => file.subjects),
  questions: subjectFiles
    .flatMap((file) => file.questions)
    .map(withImagesFromContentRoot),
  simulations: simulationsFile.simulations,
};
