// Usage: GCLOUD_PROJECT=PROJECT_ID npm run load:templates
// Replaces the project's workout templates with the library, using Application Default Credentials.
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { buildTemplates } from '../src/workouts/library/buildTemplates';
import { TEMPLATE_COLLECTION_NAME } from '../src/workouts/workoutTemplate';

async function loadWorkoutTemplates(): Promise<void> {
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId) throw new Error('GCLOUD_PROJECT is not set; expected a Firebase project id');

  const templates = buildTemplates();
  const templateIds = new Set(templates.map(({ id }) => id));
  const database = getFirestore(initializeApp({ projectId }));
  const collection = database.collection(TEMPLATE_COLLECTION_NAME);
  const storedTemplates = await collection.select().get();

  // One batch is atomic, so getRecommended never reads a partly loaded library.
  const batch = database.batch();
  for (const template of templates) batch.set(collection.doc(template.id), template);
  for (const { id, ref } of storedTemplates.docs) if (!templateIds.has(id)) batch.delete(ref);
  await batch.commit();
  console.log(`Loaded ${templates.length} workout templates into ${projectId}`);
}

void loadWorkoutTemplates();
