import { can } from '../access/permissions.js';
import { actingAt, isInRegionsOf, seesSite } from '../access/scope.js';
import { isWithinLimit, withInheritance } from '../access/visibility.js';
import { Refusal } from '../errors.js';
import { isRecentAccess } from '../records/members/access.js';
import { scopeChangeTimesOf } from '../records/scope-changes/index.js';
import { Decision } from './decision.js';
import { DECLARATIONS, SITE_ID_FIELDS } from './kinds.js';
import { RuleRecords } from './rule-records.js';

/** Work that needs only one of these is kept, though its site left its author's scope before the work arrived. */
const FIELD_WORK = ['task.work', 'visit.log', 'defect.report', 'route.save'];

/** A look-up must still find a site that is out of scope, since its code is taken, but no refusal may name it. */
class LimitedRecords extends RuleRecords {
  constructor(records, member) {
    super(records);
    this.member = member;
  }

  where(kind, field, value) {
    const found = super.where(kind, field, value);
    if (kind !== 'locations') return found;
    return found.map((site) => (seesSite(this.member, site.id, this) ? site : { id: site.id, name: 'another site' }));
  }
}

/**
 * A limited member's operation, which `needs` a permission. Its rule cannot find what they may not see, and once it has
 * found something outside their regions it goes on with a guest's rights. So no rule needs to know about limits.
 */
export class LimitedDecision extends Decision {
  constructor(item, context, needs) {
    super(item, context);
    this.records = new LimitedRecords(context.records, context.actor);
    this.needs = needs;
    /** A rule that has been given a record may read its site too. */
    this.reachedSiteIds = new Set();
  }

  findEver(kind, id) {
    const record = super.findEver(kind, id);
    // Watchers act for the workspace. A region is only named, and `put` refuses a site in the wrong one.
    if (!this.isWatching && kind !== 'regions') this.reach(kind, withInheritance(this.records, kind, record));
    return record;
  }

  put(kind, record) {
    if (kind === 'locations' && !isInRegionsOf(this.actor, record)) {
      throw new Refusal('outside_regions', { fields: { regionId: 'Choose one of your regions.' } });
    }
    return super.put(kind, record);
  }

  reach(kind, record) {
    const isInScope = (id) => this.reachedSiteIds.has(id) || seesSite(this.actor, id, this.records);
    const isKnown = (id) => isInScope(id) || this.wasInScope(id) || this.wasMovedFromScope(kind, record, isInScope);
    // A device holds nothing else.
    if (!this.isPreview && !isWithinLimit(this.actor, kind, record, isKnown)) {
      throw new Refusal('not_found', { what: DECLARATIONS[kind].noun });
    }
    const siteId = record[SITE_ID_FIELDS[kind]];
    if (!siteId) return;
    this.reachedSiteIds.add(siteId);
    this.actor = actingAt(this.actor, this.records.get('locations', siteId));
    if (!can(this.actor, this.needs)) throw new Refusal('outside_regions');
  }

  /** Whether this is field work, done without knowing of a recent change that the server stored at this instant. */
  wasOvertakenAt(instant) {
    // `base.assigneeId` says that the actor's device still showed the task.
    const wasUnknown = this.madeAt <= instant || this.isUnseen(instant) || this.base.assigneeId !== undefined;
    return FIELD_WORK.includes(this.needs) && wasUnknown && isRecentAccess(instant, this.now);
  }

  wasInScope(siteId) {
    const { actor, records } = this;
    const formerLimits = (actor.formerLimits ?? []).filter(({ until }) => this.wasOvertakenAt(until));
    const sawIt = (member) =>
      isInRegionsOf(member, records.get('locations', siteId)) ||
      scopeChangeTimesOf(member, siteId, records).some((at) => this.wasOvertakenAt(at));
    return [actor, ...formerLimits].some(({ regionIds }) => sawIt({ ...actor, regionIds }));
  }

  wasMovedFromScope(kind, { id }, isInScope) {
    const isUnseenMove = ({ action, receivedAt }) => action === 'moved' && this.wasOvertakenAt(receivedAt);
    const moves = kind === 'tasks' ? this.records.where('history', 'taskId', id).filter(isUnseenMove) : [];
    return moves.some(({ from }) => isInScope(from) || this.wasInScope(from));
  }
}
