import type { ExerciseDefinition } from '../definitions';

// Upper-body and trunk exercises.

export const pushUp: ExerciseDefinition = {
  name: 'Push-up',
  instructions:
    'Keep a straight line from head to heels. Raise your hands on a bench to make it easier.',
  restS: 60,
};

export const benchPress: ExerciseDefinition = {
  name: 'Dumbbell bench press',
  instructions: 'Lower with elbows angled toward your hips, then press up fast.',
  restS: 90,
  loadKg: 20,
  youthAlternative: pushUp,
};

export const kneelingPress: ExerciseDefinition = {
  name: 'Half-kneeling press, each arm',
  instructions: 'Press overhead without leaning back or flaring your ribs.',
  restS: 60,
  loadKg: 8,
};

export const pushPress: ExerciseDefinition = {
  name: 'Dumbbell push press',
  instructions: 'Dip a little and let your legs start the weights on their way up.',
  restS: 90,
  loadKg: 16,
  youthAlternative: kneelingPress,
};

export const invertedRow: ExerciseDefinition = {
  name: 'Inverted row',
  instructions:
    'Hang under a low bar and pull your chest to it. Bend your knees to make it easier.',
  restS: 60,
};

export const pullUp: ExerciseDefinition = {
  name: 'Pull-up',
  instructions: 'Start from straight arms and do not swing. Use a band if you need one.',
  restS: 120,
  youthAlternative: invertedRow,
};

export const dumbbellRow: ExerciseDefinition = {
  name: 'Dumbbell row, each arm',
  instructions: 'Keep your back flat and pull the elbow toward your hip.',
  restS: 60,
  loadKg: 14,
};

export const ballSlam: ExerciseDefinition = {
  name: 'Medicine ball slam',
  instructions: 'Reach tall, then throw a non-bouncing ball down with your whole trunk.',
  restS: 60,
  loadKg: 4,
};

export const chestPass: ExerciseDefinition = {
  name: 'Medicine ball chest pass',
  instructions: 'Step in and throw at a wall as fast as you can.',
  restS: 60,
  loadKg: 4,
};

export const rotationalThrow: ExerciseDefinition = {
  name: 'Rotational throw, each side',
  instructions: 'Stand side-on to a wall and throw a medicine ball, hips first.',
  restS: 60,
  loadKg: 4,
};

export const deadBug: ExerciseDefinition = {
  name: 'Dead bug, each side',
  instructions: 'Lower the opposite arm and leg while your lower back stays on the floor.',
  restS: 45,
};

export const pallofPress: ExerciseDefinition = {
  name: 'Band Pallof press, each side',
  instructions: 'Stand side-on to the band and press it straight out without turning.',
  restS: 45,
};

export const sidePlankLift: ExerciseDefinition = {
  name: 'Side plank lift, each side',
  instructions: 'From your elbow, lift your hips into a straight line and hold for two seconds.',
  restS: 45,
};

export const shoulderTap: ExerciseDefinition = {
  name: 'Plank shoulder tap, each side',
  instructions: 'Set your feet wide and keep your hips completely still.',
  restS: 45,
};

export const farmerCarry: ExerciseDefinition = {
  name: 'Farmer carry, 20 m',
  instructions: 'Walk tall with a weight in each hand. Each length is one rep.',
  restS: 60,
  loadKg: 16,
};
