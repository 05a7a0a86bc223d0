import type { ContentRepositories } from '../catalog/content-repositories';
import type { ServerDependencies } from '../dependencies';

export type AdminDependencies = Pick<
  ServerDependencies,
  'auth' | 'firestore' | 'objectStore' | 'clock' | 'mailer' | 'jobRunner'
>;

export type AdminContext = AdminDependencies & ContentRepositories;
