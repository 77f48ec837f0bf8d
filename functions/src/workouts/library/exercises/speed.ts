import type { ExerciseDefinition } from '../definitions';

// Acceleration, braking and footwork drills.

export const sprint10: ExerciseDefinition = {
  name: '10 m sprint',
  instructions: 'Lean forward and push the floor behind you. Walk back between reps.',
  restS: 90,
};

export const sprint20: ExerciseDefinition = {
  name: '20 m sprint',
  instructions:
    'Rise gradually as you speed up, and leave room to slow down. Walk back between reps.',
  restS: 120,
};

export const fallingStart: ExerciseDefinition = {
  name: 'Falling start, 5 m',
  instructions: 'Tip forward until you have to step, then sprint.',
  restS: 60,
};

export const floorStart: ExerciseDefinition = {
  name: 'Floor start, 5 m',
  instructions: 'Lie on your front, get up in one move and sprint.',
  restS: 60,
};

export const turnAndSprint: ExerciseDefinition = {
  name: 'Turn and sprint, each side',
  instructions: 'Stand side-on, turn your hips and sprint 5 m.',
  restS: 75,
};

export const sprintToStop: ExerciseDefinition = {
  name: 'Sprint to stop',
  instructions: 'Sprint 8 m, sink your hips and stop within three steps.',
  restS: 75,
};

export const lateralShuffle: ExerciseDefinition = {
  name: 'Low shuffle, 4 m and back',
  instructions: 'Stay low, keep your head level and never click your heels.',
  restS: 60,
};

export const shuttleRun: ExerciseDefinition = {
  name: '5-10-5 m shuttle',
  instructions: 'Touch each line and push off the outside leg to turn.',
  restS: 90,
};

export const ballDrop: ExerciseDefinition = {
  name: 'Ball-drop reaction',
  instructions: 'Have a partner drop a tennis ball 4 m away. Catch it before the second bounce.',
  restS: 60,
};

export const starDrill: ExerciseDefinition = {
  name: 'Star drill',
  instructions:
    'From the middle, touch five cones 3 m away, facing forward throughout. One round is a rep.',
  restS: 75,
};

export const netTransition: ExerciseDefinition = {
  name: 'Net-to-attack-line transition',
  instructions: 'Turn off the net, run to the attack line and come back in without jumping.',
  restS: 60,
};

export const netShuffle: ExerciseDefinition = {
  name: 'Pin-to-pin footwork',
  instructions: 'Travel along the net with hands high, stopping square at each end.',
  restS: 60,
};

export const setterRelease: ExerciseDefinition = {
  name: 'Release to the net',
  instructions:
    'Sprint from the back row to your setting spot and arrive stopped, facing the left pin.',
  restS: 60,
};

export const closeout: ExerciseDefinition = {
  name: 'Closeout and slide',
  instructions: 'Sprint 4 m, chop your steps with a hand high, then slide two steps each way.',
  restS: 60,
};

export const laneSlide: ExerciseDefinition = {
  name: 'Lane slide',
  instructions: 'Slide across the lane and back with your arms wide.',
  restS: 60,
};
