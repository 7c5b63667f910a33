import type { Schemas } from '../../api';

export type StudentId = Schemas['StudentId'];

export type FileSource = 'camera' | 'library' | 'documents';
