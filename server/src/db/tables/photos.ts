import type {AnalysisStatus} from '@audit/core';
import type {Flag, Json, Time} from './columns';

export interface PhotoRow {
  id: string;
  auditId: string;
  questionKey: string;
  spotId: string | null;
  uploaderId: string | null;
  contentHash: string;
  storagePath: string;
  listed: Flag;
  analysisStatus: AnalysisStatus;
  detections: Json;
  uploadedAt: Time;
}

export interface PhotoTables {
  photos: PhotoRow;
  /** Photos that were taken down, so that no device sends them again. */
  removedPhotos: {id: string; auditId: string};
}
