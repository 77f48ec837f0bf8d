import type { ExerciseDefinition } from '../definitions';

// Plyometric exercises. A rep that is done on each side has two landings.

export const snapDown: ExerciseDefinition = {
  name: 'Snap-down to stick',
  instructions:
    'From tiptoes with arms high, drop into a quarter squat and freeze, knees over toes.',
  restS: 45,
  landingsPerRep: 1,
};

export const pogoHop: ExerciseDefinition = {
  name: 'Pogo hop',
  instructions:
    'Keep your knees almost straight and bounce from the ankles. Short, quiet contacts.',
  restS: 60,
  landingsPerRep: 1,
};

export const lineHop: ExerciseDefinition = {
  name: 'Side-to-side line hop',
  instructions: 'Feet together, hips over the line. Each landing is one rep.',
  restS: 60,
  landingsPerRep: 1,
};

export const boxJump: ExerciseDefinition = {
  name: 'Box jump',
  instructions: 'Pick a box you can land on in a half squat. Always step down.',
  restS: 90,
  landingsPerRep: 1,
};

export const standingJump: ExerciseDefinition = {
  name: 'Standing jump for height',
  instructions: 'Dip fast, swing your arms and jump as high as you can. Reset before each rep.',
  restS: 90,
  landingsPerRep: 1,
};

export const pauseSquatJump: ExerciseDefinition = {
  name: 'Pause squat jump',
  instructions: 'Hold a half squat for two seconds, then jump without dipping again.',
  restS: 90,
  landingsPerRep: 1,
};

export const dumbbellJump: ExerciseDefinition = {
  name: 'Dumbbell jump',
  instructions: 'Hold the weights still at your sides. Go lighter if the jump feels slow.',
  restS: 120,
  loadKg: 10,
  landingsPerRep: 1,
  youthAlternative: standingJump,
};

export const depthJump: ExerciseDefinition = {
  name: 'Depth jump from 30 cm',
  instructions:
    'Step off the box, land on both feet and rebound at once. Stop when contacts get slow.',
  restS: 120,
  landingsPerRep: 2,
  youthAlternative: snapDown,
  lowImpactAlternative: boxJump,
};

export const broadJump: ExerciseDefinition = {
  name: 'Broad jump to stick',
  instructions: 'Jump forward for distance and hold the landing for two seconds.',
  restS: 90,
  landingsPerRep: 1,
};

export const hurdleHop: ExerciseDefinition = {
  name: 'Low hurdle hop',
  instructions: 'Hop over shin-high hurdles without pausing. Each hurdle is one rep.',
  restS: 90,
  landingsPerRep: 1,
  youthAlternative: lineHop,
  lowImpactAlternative: lineHop,
};

export const skaterBound: ExerciseDefinition = {
  name: 'Skater bound, each side',
  instructions:
    'Push sideways off one leg, land on the other and find your balance before the next.',
  restS: 60,
  landingsPerRep: 2,
};

export const singleLegHop: ExerciseDefinition = {
  name: 'Hop to stick, each leg',
  instructions: 'Hop forward and land on the same leg. Keep the knee from falling inward.',
  restS: 60,
  landingsPerRep: 2,
};

export const powerSkip: ExerciseDefinition = {
  name: 'Power skip, each leg',
  instructions: 'Skip for height, driving the knee and the opposite arm up hard.',
  restS: 60,
  landingsPerRep: 2,
};

export const approachJump: ExerciseDefinition = {
  name: 'Spike approach jump',
  instructions: 'Go slow to fast, make the second-to-last step long and land on both feet.',
  restS: 120,
  landingsPerRep: 1,
};

export const backRowJump: ExerciseDefinition = {
  name: 'Back-row approach jump',
  instructions: 'Take off behind the attack line, travel forward and land balanced on both feet.',
  restS: 120,
  landingsPerRep: 1,
};

export const blockJump: ExerciseDefinition = {
  name: 'Block jump',
  instructions: 'Start with hands at head height, dip briefly and press over an imaginary net.',
  restS: 75,
  landingsPerRep: 1,
};

export const crossoverBlock: ExerciseDefinition = {
  name: 'Crossover to block, each side',
  instructions: 'Open, cross over, square up to the net and jump straight up without drifting.',
  restS: 90,
  landingsPerRep: 2,
};

export const jumpSet: ExerciseDefinition = {
  name: 'Move and jump set',
  instructions: 'Take three quick steps, stop under the ball and jump straight up with hands high.',
  restS: 60,
  landingsPerRep: 1,
};

export const layupJump: ExerciseDefinition = {
  name: 'One-foot takeoff, each leg',
  instructions: 'Run in three steps, drive the free knee up and land on both feet.',
  restS: 90,
  landingsPerRep: 2,
};

export const jumpStop: ExerciseDefinition = {
  name: 'Jump stop to jump',
  instructions: 'Run in, stop on both feet and rise straight up as you would for a jump shot.',
  restS: 75,
  landingsPerRep: 2,
};

export const reboundJump: ExerciseDefinition = {
  name: 'Repeated rebound jump',
  instructions: 'Keep both hands high and go straight back up after each landing.',
  restS: 90,
  landingsPerRep: 1,
};

export const dropStepJump: ExerciseDefinition = {
  name: 'Drop step to jump, each side',
  instructions: 'Pivot low, gather on both feet and finish as high as you can.',
  restS: 90,
  landingsPerRep: 2,
};
