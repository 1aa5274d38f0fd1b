import sharp from 'sharp';

import { captureEmailedCode } from './inbox.mjs';
import { buildCreateMutation, buildPhotoMutation, buildUpdateMutation } from './mutations.mjs';
import { waitUntil } from './processes.mjs';

const MAX_MUTATIONS_PER_REQUEST = 200;

/** An answer whose status is not a success. */
export class HttpError extends Error {
  constructor(request, status, body) {
    super(`${request} returned ${status}: ${body}`);
    this.status = status;
    this.body = body;
  }
}

/** Calls the HTTP API as one user, for the seed, the end-to-end tests and the benchmarks. */
export class ApiClient {
  accessToken = null;
  user = null;
  orgId = null;
  cursor = null;

  constructor({ apiUrl, inboxUrl }) {
    this.apiUrl = apiUrl;
    this.inboxUrl = inboxUrl;
  }

  /** Sends `body` (FormData, or a value for JSON). Returns parsed JSON, or else a Buffer. */
  async sendRequest(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.apiUrl + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(this.accessToken && { Authorization: `Bearer ${this.accessToken}` }),
        ...(this.orgId && { 'X-Org-Id': this.orgId }),
      },
    });
    if (!response.ok) {
      throw new HttpError(`${method} ${path}`, response.status, await response.text());
    }
    return response.headers.get('Content-Type')?.includes('json')
      ? response.json()
      : Buffer.from(await response.arrayBuffer());
  }

  async #startSession(path, credentials) {
    const session = await this.sendRequest('POST', path, {
      ...credentials,
      deviceName: 'Office PC',
    });
    this.accessToken = session.accessToken;
    this.user = session.user;
  }

  signIn({ email, password }) {
    return this.#startSession('/auth/password', { email, password });
  }

  /** Creates an account with the emailed code. The password is optional. */
  async createAccount({ email, displayName, password }) {
    const code = await captureEmailedCode(this.inboxUrl, email, () =>
      this.sendRequest('POST', '/auth/magic', { email }),
    );
    await this.#startSession('/auth/magic/redeem', { email, code });
    this.user = await this.sendRequest('PATCH', '/me', { displayName });
    if (password) await this.sendRequest('PUT', '/me/password', { password });
  }

  async acceptCurrentTerms() {
    const terms = await this.sendRequest('GET', '/terms/current');
    const acceptedAt = new Date().toISOString();
    await this.sendRequest('POST', `/terms/${terms.id}/accept`, { acceptedAt });
  }

  async registerOrganization({ name, timeZone = 'Europe/London' }) {
    this.orgId = (await this.sendRequest('POST', '/orgs', { name, timeZone })).id;
  }

  /** Invites the user of the client `invitee`, who joins with the emailed code. */
  async addMember(invitee, { profileName, projectIds = [] }) {
    const profiles = await this.sendRequest('GET', '/profiles');
    const profileId = profiles.find((profile) => profile.name === profileName).id;
    const { email } = invitee.user;
    const code = await captureEmailedCode(this.inboxUrl, email, () =>
      this.sendRequest('POST', '/invites', { emails: [email], profileId, projectIds }),
    );
    invitee.orgId = (await invitee.sendRequest('POST', '/orgs/join', { code })).id;
  }

  /** Sends `mutations` and returns the server's rows. Throws if any of them is refused. */
  async sendMutations(mutations) {
    const rows = [];
    for (let start = 0; start < mutations.length; start += MAX_MUTATIONS_PER_REQUEST) {
      const { results, cursor } = await this.sendRequest('POST', '/sync', {
        orgId: this.orgId,
        cursor: this.cursor,
        mutations: mutations.slice(start, start + MAX_MUTATIONS_PER_REQUEST),
      });
      this.cursor = cursor;
      const refusal = results.find((result) => result.status !== 200);
      if (refusal) throw new HttpError('A mutation', refusal.status, refusal.code);
      rows.push(...results.map((result) => result.row));
    }
    return rows;
  }

  async sendMutation(mutation) {
    return (await this.sendMutations([mutation]))[0];
  }

  createRow(entity, data) {
    return this.sendMutation(buildCreateMutation(entity, data));
  }

  updateRow(entity, row, changes) {
    return this.sendMutation(buildUpdateMutation(entity, row, changes));
  }

  /** Pulls from the start, and returns the rows of every table that this user can read. */
  async pullAllRows() {
    const rows = { projects: [], events: [], evidence: [], photos: [], auditEntries: [] };
    let page = { cursor: null, hasMore: true };
    while (page.hasMore) {
      const request = { orgId: this.orgId, cursor: page.cursor, mutations: [] };
      page = await this.sendRequest('POST', '/sync', request);
      for (const table of Object.keys(rows)) rows[table].push(...page.changes[table]);
    }
    return rows;
  }

  uploadFile(path, bytes, mimeType) {
    const form = new FormData();
    form.append('file', new Blob([bytes], { type: mimeType }), 'upload');
    return this.sendRequest('PUT', path, form);
  }

  /** Adds a JPEG to the record `evidence`, uploads it, and returns the photo's row. */
  async addPhoto(evidence, jpegBytes, data) {
    const { width, height } = await sharp(jpegBytes).metadata();
    const photo = await this.sendMutation(
      buildPhotoMutation(evidence, jpegBytes, { width, height, ...data }),
    );
    return this.uploadFile(`/photos/${photo.id}`, jpegBytes, 'image/jpeg');
  }

  /** Requests a report and polls until it is done. Throws if it fails. */
  async createReport(request, waitOptions) {
    const { id } = await this.sendRequest('POST', '/reports', {
      filters: { startDate: null, endDate: null, categories: [], severities: [] },
      photoQuality: 'email',
      ...request,
    });
    const findFinishedReport = async () => {
      const report = await this.sendRequest('GET', `/reports/${id}`);
      if (report.status === 'failed') throw new Error(`Report ${id} failed: ${report.errorCode}`);
      return report.status === 'done' && report;
    };
    return waitUntil(findFinishedReport, { description: `report ${id}`, ...waitOptions });
  }
}
