import type { ExerciseDefinition } from '../definitions';

// Lower-body strength exercises.

const squat: ExerciseDefinition = {
  name: 'Slow body-weight squat',
  instructions: 'Lower for three seconds with heels down, then stand up fast.',
  restS: 60,
};

export const gobletSquat: ExerciseDefinition = {
  name: 'Goblet squat',
  instructions: 'Hold the weight at your chest and sit between your heels with a tall back.',
  restS: 90,
  loadKg: 16,
};

export const backSquat: ExerciseDefinition = {
  name: 'Back squat',
  instructions: 'Brace, lower until your thighs are level and drive up. Set the safety bars first.',
  restS: 150,
  loadKg: 40,
  youthAlternative: gobletSquat,
};

export const frontSquat: ExerciseDefinition = {
  name: 'Front squat',
  instructions: 'Keep your elbows high and your trunk upright all the way down.',
  restS: 150,
  loadKg: 30,
  youthAlternative: squat,
};

const dumbbellDeadlift: ExerciseDefinition = {
  name: 'Dumbbell deadlift',
  instructions: 'Push your hips back, keep your back flat and stand up tall.',
  restS: 90,
  loadKg: 16,
};

export const trapBarDeadlift: ExerciseDefinition = {
  name: 'Trap bar deadlift',
  instructions: 'Set a flat back, then push the floor away. Reset before each rep.',
  restS: 150,
  loadKg: 50,
  youthAlternative: dumbbellDeadlift,
};

export const romanianDeadlift: ExerciseDefinition = {
  name: 'Romanian deadlift',
  instructions: 'With soft knees, slide the bar down your thighs until your hamstrings stretch.',
  restS: 120,
  loadKg: 35,
  youthAlternative: dumbbellDeadlift,
};

export const singleLegDeadlift: ExerciseDefinition = {
  name: 'Single-leg deadlift, each leg',
  instructions: 'Reach the free leg back and keep both hips facing the floor.',
  restS: 60,
  loadKg: 10,
};

export const gluteBridge: ExerciseDefinition = {
  name: 'Glute bridge',
  instructions: 'Press through your heels and hold the top for two seconds.',
  restS: 45,
};

export const hipThrust: ExerciseDefinition = {
  name: 'Hip thrust',
  instructions: 'Shoulders on a bench, ribs down. Lift until your hips are level with your knees.',
  restS: 120,
  loadKg: 40,
  youthAlternative: gluteBridge,
};

export const splitSquat: ExerciseDefinition = {
  name: 'Split squat, each leg',
  instructions: 'Lower the back knee straight down and keep the front heel planted.',
  restS: 75,
  loadKg: 12,
};

export const bulgarianSplitSquat: ExerciseDefinition = {
  name: 'Bulgarian split squat, each leg',
  instructions: 'Rest the back foot on a bench and keep most of your weight on the front leg.',
  restS: 90,
  loadKg: 16,
  youthAlternative: splitSquat,
};

export const lateralLunge: ExerciseDefinition = {
  name: 'Side lunge, each side',
  instructions: 'Step wide, sit into that hip and keep the other leg straight.',
  restS: 60,
  loadKg: 10,
};

export const reverseLunge: ExerciseDefinition = {
  name: 'Reverse lunge, each leg',
  instructions: 'Step back softly, then drive up through the front foot.',
  restS: 75,
  loadKg: 12,
};

export const stepUp: ExerciseDefinition = {
  name: 'Step-up, each leg',
  instructions: 'Use a knee-high box and avoid pushing off the bottom foot.',
  restS: 75,
  loadKg: 12,
};

const hamstringSlide: ExerciseDefinition = {
  name: 'Hamstring slide',
  instructions: 'From a bridge, slide your heels out slowly on a towel and pull them back.',
  restS: 60,
};

export const nordicCurl: ExerciseDefinition = {
  name: 'Nordic curl',
  instructions: 'With ankles held, lower as slowly as you can and catch yourself with your hands.',
  restS: 90,
  youthAlternative: hamstringSlide,
};

export const calfRaise: ExerciseDefinition = {
  name: 'Calf raise, each leg',
  instructions: 'Rise as high as you can on a step, then lower for three seconds.',
  restS: 45,
};
