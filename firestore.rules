rules_version = '2';

// The shapes here mirror the schemas in types/, and the rules tests hold the two together.
service cloud.firestore {
  match /databases/{database}/documents {

    // Who is asking

    function user() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // A deleted account's token lives for up to an hour, so a token alone is not enough to write.
    function mayWrite() {
      return request.auth != null && user().get('deleting', false) == false;
    }

    // An athlete id is its owner's uid, or starts with it and an underscore.
    function ownsAthlete(athleteId) {
      return request.auth != null && athleteId.split('_')[0] == request.auth.uid;
    }

    function coaches(athleteId) {
      return request.auth != null
        && get(/databases/$(database)/documents/coachLinks/$(request.auth.uid + '_' + athleteId)).data.status == 'active';
    }

    function isOwner() {
      return request.auth != null && resource.data.ownerUserId == request.auth.uid;
    }

    function mayRead(athleteField) {
      return isOwner() || ownsAthlete(resource.data[athleteField]) || coaches(resource.data[athleteField]);
    }

    // A retry looks before it writes.
    function isMissing() {
      return request.auth != null && resource == null;
    }

    // Writing

    function after(collection, id) {
      return getAfter(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function isStamped(id) {
      let d = request.resource.data;
      return mayWrite() && d.ownerUserId == request.auth.uid && d.id == id
        && d.formatVersion == 1 && d.updatedAt == request.time;
    }

    function isForOwnAthlete() {
      let profile = after('athleteProfiles', request.resource.data.athleteId);
      return profile.ownerUserId == request.auth.uid && !('deleted' in profile);
    }

    function hasParent(collection, id) {
      let parent = after(collection, id);
      return parent.athleteId == request.resource.data.athleteId && !('deleted' in parent);
    }

    function changesOnly(fields) {
      return isOwner() && !('deleted' in resource.data)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields.concat(['updatedAt', 'editIds']));
    }

    // What is left of a deleted record. Nothing may replace it.
    function isMarker(id) {
      let d = request.resource.data;
      return d.get('deleted', false) == true && d.size() == 6 && isStamped(id) && ownsAthlete(d.athleteId)
        && (resource == null
          || (isOwner() && !('deleted' in resource.data) && resource.data.get('athleteId', id) == d.athleteId));
    }

    function goesWithSession(sessionId) {
      let session = after('sessions', sessionId);
      return mayWrite() && session.ownerUserId == request.auth.uid && session.deleted;
    }

    // Values. Each shape reads every one of its fields and counts them, which shuts out unknown ones.
    // Comparing anything but a number with a number is an error, and an error denies.

    function upTo(v, max) { return v >= 0 && v <= max; }
    function whole(v, min, max) { return v is int && v >= min && v <= max; }
    function optional(v, max) { return v == null || (v >= 0 && v <= max); }
    function text(v, min, max) { return v is string && v.size() >= min && v.size() <= max; }
    function isId(v) { return v.matches('[A-Za-z0-9_-]{1,200}'); }
    function isInstant(v) { return whole(v, 0, 253370764800000); }
    function isDay(v) { return v.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])'); }
    function isBodyWeight(v) { return v == null || (v >= 15 && v <= 250); }
    function hands() { return ['left', 'right', 'both']; }
    function isMode(v) { return v in ['max', 'hold', 'speed', 'power', 'test', 'coach']; }
    function isTestType(v) { return v in ['maxPull', 'hold80', 'rfd', 'criticalForce']; }
    function hasEditIds(d) { return d.editIds is list && d.editIds.size() <= 32; }

    function isKgPerHand(v) {
      let left = v.get('left', 0);
      let right = v.get('right', 0);
      let both = v.get('both', 0);
      return v.keys().hasOnly(hands()) && left >= 0 && left <= 3276 && right >= 0 && right <= 3276
        && both >= 0 && both <= 3276;
    }

    function hasPlacement(d) {
      return d.grip in ['halfCrimp', 'openHand', 'fullCrimp', 'pinch', 'other'] && whole(d.edgeMm, 4, 150);
    }

    function hasSetup(d) {
      return hasPlacement(d) && d.hand in ['left', 'right', 'alternate', 'both']
        && upTo(d.addedLoadKg, 200) && whole(d.targetReps, 1, 30) && whole(d.restS, 0, 600)
        && (d.thresholdKg == null || isKgPerHand(d.thresholdKg))
        && (d.targetDurationS == null || whole(d.targetDurationS, 1, 120));
    }

    function hasVerdict(d) {
      return upTo(d.timeAboveThresholdS, 1800) && optional(d.holdS, 1800) && d.valid == (d.invalidReason == null)
        && d.invalidReason in
          [null, 'interrupted', 'overload', 'tooShort', 'tooWeak', 'holdTooShort', 'loadNotReached', 'preloaded'];
    }

    // Collections. Invites and attempt counters have no rule, so only the server reaches them.

    // The role, and any paid feature, is written by the server alone.
    match /users/{uid} {
      allow get: if request.auth != null && request.auth.uid == uid;
    }

    match /coachLinks/{id} {
      allow get: if isMissing() && request.auth.uid in id.split('_');
      allow read: if request.auth != null
        && (resource.data.coachId == request.auth.uid || resource.data.athleteId == request.auth.uid);
      allow update: if mayWrite() && isOwner() && request.resource.data.status == 'revoked'
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['status']);
    }

    match /athleteProfiles/{id} {
      function isProfile(d) {
        return isStamped(id) && d.size() == 12 && hasEditIds(d) && text(d.name, 1, 60) && isBodyWeight(d.bodyWeightKg)
          && d.dominantHand in [null, 'left', 'right'] && (d.birthYear == null || whole(d.birthYear, 1900, 2100))
          && d.units in ['kg', 'lb'] && isInstant(d.safetyAcceptedAt)
          && (id == request.auth.uid
            ? d.managedByCoachId == null
            : ownsAthlete(id) && d.managedByCoachId == request.auth.uid && user().role == 'coach');
      }

      allow get: if isMissing();
      allow read: if mayRead('id');
      allow create: if isProfile(request.resource.data);
      allow update: if changesOnly(['name', 'bodyWeightKg', 'dominantHand', 'birthYear', 'units'])
        && isProfile(request.resource.data);
      // One's own profile goes only with the account.
      allow create, update: if isMarker(id) && request.resource.data.athleteId == id && id != request.auth.uid;
    }

    // A write may evaluate 1,000 expressions, and a full session takes about 900.
    match /sessions/{id} {
      function isHandSummary(s) {
        return s == null || (s.size() == 9 && s.reps is int && whole(s.validReps, 0, s.reps)
          && (s.peakKg == null || s.peakKg >= 0) && (s.meanKg == null || s.meanKg >= 0)
          && (s.longestHoldS == null || s.longestHoldS >= 0) && (s.holdLoadKg == null || s.holdLoadKg >= 0)
          && (s.rfdKgPerS == null || s.rfdKgPerS >= 0)
          && (s.powerIndex == null || s.powerIndex >= 0) && whole(s.qualityScore, 0, 100));
      }

      function hasReview(d) {
        return isStamped(id) && hasEditIds(d) && text(d.note, 0, 500) && (d.rpe == null || whole(d.rpe, 1, 10))
          && whole(d.qualityScore, 0, 100) && d.corrections is map
          && (d.confirmedMaxKg == {} || isKgPerHand(d.confirmedMaxKg))
          && d.summary.keys().hasOnly(hands()) && isHandSummary(d.summary.get('left', null))
          && isHandSummary(d.summary.get('right', null)) && isHandSummary(d.summary.get('both', null));
      }

      function isSession(d) {
        return d.size() == 32 && hasReview(d) && isForOwnAthlete() && hasSetup(d) && isMode(d.mode)
          && (d.testType == null || isTestType(d.testType)) && (d.planItemId == null || isId(d.planItemId))
          && (d.assessmentId == null || isId(d.assessmentId)) && isKgPerHand(d.maxKg)
          && (d.targetKg is map && d.targetKg == d.thresholdKg || isKgPerHand(d.targetKg))
          && isInstant(d.startedAt) && whole(d.durationS, 0, 1800) && isBodyWeight(d.bodyWeightKg)
          && text(d.gaugeKind, 1, 40) && d.recordedByUserId == request.auth.uid && d.demo is bool;
      }

      allow get: if isMissing();
      allow read: if mayRead('athleteId');
      allow create: if isSession(request.resource.data);
      allow update: if changesOnly(['note', 'rpe', 'corrections', 'confirmedMaxKg', 'summary', 'qualityScore'])
        && hasReview(request.resource.data);
      allow create, update: if isMarker(id);

      match /reps/{repId} {
        function isRep(d) {
          return d.size() == 25 && d.sessionId == id && whole(d.index, 0, 9999) && d.hand in hands() && hasVerdict(d)
            && upTo(d.startMs, d.endMs) && upTo(d.endMs, 1800000) && upTo(d.peakMs, d.endMs)
            && optional(d.rise20Ms, 1800000) && optional(d.rise80Ms, 1800000)
            && upTo(d.peakKg, 3276) && upTo(d.meanKg, 3276) && optional(d.medianKg, 3276)
            && (d.rfdKgPerS == null || d.rfdKgPerS >= 0) && (d.powerIndex == null || d.powerIndex >= 0)
            && d.stray is bool && (d.pullNumber == null || whole(d.pullNumber, 1, 30))
            && (d.asOtherHand == null || (d.asOtherHand.size() == 4 && hasVerdict(d.asOtherHand)));
        }

        allow get: if isMissing();
        allow read: if mayRead('athleteId');
        allow create: if isStamped(repId) && isForOwnAthlete() && hasParent('sessions', id)
          && isRep(request.resource.data);
        allow delete: if goesWithSession(id);
      }
    }

    match /forceTraces/{id} {
      function isTrace(d) {
        return d.size() == 9 && d.sessionId == id && whole(d.sampleHz, 50, 100)
          && d.samples is bytes && d.samples.size() <= 400000 && d.gaps is list && d.gaps.size() <= 7200;
      }

      allow get: if isMissing();
      allow read: if mayRead('athleteId');
      allow create: if isStamped(id) && isForOwnAthlete() && hasParent('sessions', id) && isTrace(request.resource.data);
      allow delete: if goesWithSession(id);
    }

    match /benchmarks/{id} {
      function isBenchmark(d) {
        return d.size() == 18 && isStamped(id) && isForOwnAthlete() && hasParent('sessions', d.sessionId)
          && hasEditIds(d) && d.hand in hands() && id == d.sessionId + '_' + d.hand && hasPlacement(d)
          && isTestType(d.testType) && d.value >= 0 && d.unit in ['kg', 's', 'kg/s'] && isInstant(d.date)
          && isBodyWeight(d.bodyWeightKg) && optional(d.loadKg, 3276) && d.demo is bool && d.voided is bool;
      }

      allow get: if isMissing();
      allow read: if mayRead('athleteId');
      allow create: if isBenchmark(request.resource.data);
      allow update: if changesOnly(['value', 'voided']) && isBenchmark(request.resource.data);
      allow update: if isMarker(id);
    }

    match /plans/{id} {
      function isPlan(d) {
        return d.size() == 12 && isStamped(id) && isForOwnAthlete() && hasEditIds(d) && isInstant(d.createdAt)
          && isDay(d.startDate) && whole(d.weeks, 1, 52) && d.basedOnBenchmarkIds is list
          && whole(d.basedOnBenchmarkIds.size(), 1, 3) && isKgPerHand(d.maxKg) && d.demo is bool;
      }

      allow get: if isMissing();
      allow read: if mayRead('athleteId');
      allow create: if isPlan(request.resource.data);
      allow update: if isMarker(id);
    }

    match /planItems/{id} {
      function isPlanItem(d) {
        return d.size() == 13 && isStamped(id) && isForOwnAthlete() && hasParent('plans', d.planId) && hasEditIds(d)
          && whole(d.week, 1, 52) && isDay(d.day) && isMode(d.mode) && d.setup.size() == 8 && hasSetup(d.setup)
          && text(d.guidance, 1, 40) && d.done is bool;
      }

      allow get: if isMissing();
      allow read: if mayRead('athleteId');
      allow create: if isPlanItem(request.resource.data);
      allow update: if changesOnly(['done']) && isPlanItem(request.resource.data);
      allow update: if isMarker(id);
    }
  }
}
