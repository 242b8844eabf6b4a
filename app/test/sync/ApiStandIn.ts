import {
  appraise,
  ERRORS,
  pointsFor,
  sectionsOf,
  SERVER_TIME_HEADER,
  type Audit,
  type AuditSubmission,
  type Detection,
  type ErrorCode,
  type Location,
  type NewLocation,
  type QuestionSet,
  type User,
} from '@audit/core';
import type {AxiosAdapter} from 'axios';

export type Mode = 'ok' | 'slow' | 'offline' | 401 | 422;

const SLOW_MS = 500;
const SERVER_ID = '00000000-0000-4000-8000-00000000000a';
const TOKENS = {accessToken: 'access', refreshToken: 'refresh'};

const CANNED: Record<string, Detection[]> = {
  'ramp.jpg': [{feature: 'ramp', confidence: 0.87, description: 'A ramp'}],
  'blurred.jpg': [{feature: 'handrail', confidence: 0.4, description: 'A handrail'}],
};

type Reply = [status: number, body?: unknown];
type Route = (body: never, id: string) => Reply;

function refuse(code: ErrorCode): Reply {
  return [ERRORS[code].status, {code, message: ERRORS[code].message}];
}

const found = (record: unknown): Reply => (record ? [200, record] : refuse('not_found'));
const list = (items: unknown[]) => ({items, nextCursor: null});

/**
 * The API in memory, for component tests. It shows that screens handle success, delay and refusal;
 * that the calls are right is shown against the real server, in `simulation/` and `e2e/`.
 */
export class ApiStandIn {
  mode: Mode = 'ok';
  readonly locations = new Map<string, Location>();
  readonly audits = new Map<string, Audit>();
  /** The file name of each uploaded photo, which decides its detections. */
  readonly photos = new Map<string, string>();
  user: User = {
    id: '00000000-0000-4000-8000-000000000001',
    displayName: 'Asha Nair',
    phone: '+919876543210',
    email: 'asha@example.org',
    role: 'auditor',
    language: 'en',
    points: 0,
    auditCount: 0,
    createdAt: '2026-01-01T00:00:00.000Z',
  };

  /** Tests may add or replace routes. `:id` stands for one path segment. */
  readonly routes: Record<string, Route> = {
    'POST /auth/signup': () => [201, {...TOKENS, user: this.user}],
    'POST /auth/signin': () => [200, {...TOKENS, user: this.user}],
    'POST /auth/refresh': () => [200, TOKENS],
    'POST /auth/signout': () => [204],
    'GET /health': () => [200, {status: 'ok', serverId: SERVER_ID, signUp: 'open', disk: 'ok'}],
    'GET /settings': () => [200, {tileUrl: null, tileAttribution: null, analysis: 'ready'}],
    'GET /me': () => [200, this.user],
    'PATCH /me': (change: Partial<User>) => [200, (this.user = {...this.user, ...change})],
    'GET /me/audits': () => [200, list([...this.audits.values()].reverse())],
    'POST /me/totals': ({auditIds}: {auditIds: string[]}) => [
      200,
      {...this.user, heldIds: auditIds.filter(id => this.audits.has(id))},
    ],
    'GET /question-sets/:id': () => [200, this.set],
    'GET /content/news': () => [200, list([])],
    'GET /articles': () => [200, list([])],
    'GET /challenges': () => [200, list([])],
    'GET /locations': () => [
      200,
      {...list([...this.locations.values()]), deletedIds: [], merged: [], syncToken: '0'},
    ],
    'GET /locations/:id/record': (_, id) => {
      const location = this.locations.get(id);
      const audits = [...this.audits.values()].filter(audit => audit.locationId === id).reverse();
      return found(location && {location, history: audits, audits});
    },
    'POST /locations': (body: NewLocation) => [201, this.addLocation(body)],
    'POST /audits': (body: AuditSubmission) => this.addAudit(body),
    'GET /audits/:id': (_, id) => found(this.audits.get(id)),
    'POST /photos': (form: FormData) => this.addPhoto(form),
    'POST /photos/:id/analyze': (_, id) => [
      200,
      {detections: CANNED[this.photos.get(id) ?? ''] ?? []},
    ],
  };

  constructor(readonly set: QuestionSet) {}

  readonly adapter: AxiosAdapter = async config => {
    if (this.mode === 'offline') throw new Error('Network Error');
    if (this.mode === 'slow') await new Promise(resolve => setTimeout(resolve, SLOW_MS));
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const [status, data] = this.answer(`${config.method?.toUpperCase()} ${config.url}`, body);
    const headers = {[SERVER_TIME_HEADER]: new Date().toISOString()};
    return {status, data, headers, config, statusText: ''};
  };

  addLocation(body: NewLocation): Location {
    const location = {
      ...body,
      createdBy: this.user.id,
      latestAuditId: null,
      latestAuditAt: null,
      latestScore: null,
      latestCoverage: null,
      latestCriticalBarriers: 0,
      latestPartial: false,
      verdict: null,
      auditCount: 0,
      revision: 1,
      changeNumber: 1,
      createdAt: new Date().toISOString(),
    };
    this.locations.set(body.id, location);
    return location;
  }

  private answer(call: string, body: unknown): Reply {
    if (this.mode === 401) return refuse('session_ended');
    if (this.mode === 422 && call === 'POST /audits') return refuse('invalid_answers');
    for (const [pattern, route] of Object.entries(this.routes)) {
      const match = new RegExp(`^${pattern.replace(':id', '([^/]+)')}$`).exec(call);
      if (match) return route(body as never, match[1] ?? '');
    }
    return refuse('not_found');
  }

  private addAudit(body: AuditSubmission): Reply {
    const location = this.locations.get(body.locationId);
    if (!location) return refuse('unknown_location');
    if (!this.audits.has(body.id)) {
      const score = appraise(this.set.categories, location.type, sectionsOf(this.set, body));
      const points = pointsFor(0);
      this.audits.set(body.id, {
        ...body,
        questionSetId: this.set.id,
        locationName: location.name,
        locationType: location.type,
        auditorId: this.user.id,
        auditorName: body.auditorName ?? this.user.displayName,
        previousAuditId: location.latestAuditId,
        isReaudit: location.latestAuditId !== null,
        status: 'submitted',
        ...score,
        points,
        receivedAt: new Date().toISOString(),
      });
      location.latestAuditId = body.id;
      location.latestScore = score.overallScore;
      location.verdict = score.verdict;
      location.auditCount += 1;
      location.changeNumber += 1;
      this.user.points += points;
      this.user.auditCount += 1;
    }
    const photoIds = body.answers.flatMap(answer => answer.photoIds ?? []);
    const missingPhotoIds = photoIds.filter(id => !this.photos.has(id));
    return [201, {...this.audits.get(body.id), missingPhotoIds}];
  }

  private addPhoto(form: FormData): Reply {
    const [id = '', auditId = '', questionKey] = ['id', 'auditId', 'questionKey'].map(name =>
      String(form.get(name)),
    );
    this.photos.set(id, (form.get('file') as File).name);
    const photo = {id, auditId, questionKey, storagePath: id, listed: this.audits.has(auditId)};
    return [201, {...photo, analysisStatus: 'pending', detections: []}];
  }
}
