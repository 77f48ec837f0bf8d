import type { ExerciseDefinition } from '../definitions';

// Low-load mobility and joint exercises.

export const easyCardio: ExerciseDefinition = {
  name: 'Easy walk or cycle, 10 min',
  instructions: 'Keep to a pace at which you can talk in full sentences.',
  restS: 0,
};

export const catCow: ExerciseDefinition = {
  name: 'Cat-cow',
  instructions: 'On all fours, round and arch your back slowly with your breath.',
  restS: 15,
};

export const hipSwitch: ExerciseDefinition = {
  name: '90/90 hip switch',
  instructions: 'Sit tall with both knees bent and rotate them from side to side.',
  restS: 20,
};

export const lungeReach: ExerciseDefinition = {
  name: 'Lunge and reach, each side',
  instructions: 'From a long lunge, turn your chest and reach one arm to the ceiling.',
  restS: 20,
};

export const ankleRock: ExerciseDefinition = {
  name: 'Knee-to-wall rock, each leg',
  instructions: 'Move the knee over your toes while the heel stays down.',
  restS: 20,
};

export const openBook: ExerciseDefinition = {
  name: 'Open book, each side',
  instructions: 'Lie on your side with knees together and sweep the top arm behind you.',
  restS: 20,
};

export const adductorRock: ExerciseDefinition = {
  name: 'Groin rock-back, each side',
  instructions: 'Kneel with one leg out to the side and sit back gently.',
  restS: 20,
};

export const externalRotation: ExerciseDefinition = {
  name: 'Band outward rotation, each arm',
  instructions: 'Keep the elbow at your side and turn the forearm out slowly.',
  restS: 30,
};

export const bandPullApart: ExerciseDefinition = {
  name: 'Band pull-apart',
  instructions: 'With straight arms and low shoulders, pull the band to your chest.',
  restS: 30,
};

export const wallSlide: ExerciseDefinition = {
  name: 'Wall slide',
  instructions: 'Slide your forearms up a wall without arching your back.',
  restS: 30,
};

export const stepDown: ExerciseDefinition = {
  name: 'Slow step-down, each leg',
  instructions: 'From a low step, take three seconds to tap your heel on the floor.',
  restS: 45,
};

export const toeRaise: ExerciseDefinition = {
  name: 'Toe raise',
  instructions: 'Lean back on a wall and lift your toes as high as they go.',
  restS: 30,
};

export const balanceReach: ExerciseDefinition = {
  name: 'Balance reach, each leg',
  instructions: 'Stand on one leg and tap the other forward, sideways and back.',
  restS: 30,
};

export const slowBreathing: ExerciseDefinition = {
  name: 'Slow breathing',
  instructions: 'Lie with your legs up. Breathe in for four seconds and out for six.',
  restS: 0,
};
