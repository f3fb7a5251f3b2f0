rules_version = '2';

// A collection that is not matched here is readable and writable only by the server.
service cloud.firestore {
  match /databases/{database}/documents {
    // Identity

    // An ID token stays valid for up to an hour after its account is deleted.
    function isActiveAccount() {
      return request.auth != null && !exists(
        /databases/$(database)/documents/deletedAccounts/$(hashing.sha256(request.auth.uid).toHexString().lower()));
    }

    function isCaller(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function getCaller() {
      return get(getPath('users', request.auth.uid)).data;
    }

    // Field validation

    // Counts code points, as the app does. `size()` alone counts an emoji twice.
    function isText(value, minLength, maxLength) {
      return value is string
        && isNumberBetween(value.replace('(?s).', 'x').size(), minLength, maxLength);
    }

    function isNumberBetween(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,128}');
    }

    function isTime(value) {
      return value is int && isNumberBetween(value, 0, 8640000000000000);
    }

    function isDate(value) {
      return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function isKm(value) {
      return isNumberBetween(value, 0, 1000000);
    }

    function isLocationName(value) {
      return isText(value, 1, 120);
    }

    function hasCoordinates(data) {
      return isNumberBetween(data.lon, -180, 180) && isNumberBetween(data.lat, -90, 90);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // Owned records

    // A missing document is readable, so that a phone can tell it from a forbidden one.
    function canReadRecord() {
      return request.auth != null && (resource == null || isCaller(resource.data.ownerId));
    }

    function isOwnerWrite() {
      return isCaller(request.resource.data.ownerId)
        && (resource == null || isCaller(resource.data.ownerId))
        && request.resource.data.syncedAt == request.time
        && isActiveAccount();
    }

    function isTombstoneWrite() {
      return request.resource.data.keys().hasOnly(['ownerId', 'deleted', 'syncedAt'])
        && request.resource.data.deleted == true
        && isOwnerWrite();
    }

    // A tombstone is never revived, and a delayed request never overwrites a newer version.
    function isRecordWrite(fields) {
      let data = request.resource.data;
      return data.deleted == false
        && data.keys().toSet() == fields.concat(['ownerId', 'updatedAt', 'deleted', 'syncedAt']).toSet()
        && isTime(data.updatedAt)
        && (resource == null
          || (resource.data.deleted == false && data.updatedAt >= resource.data.updatedAt))
        && isOwnerWrite();
    }

    function ownsRecord(collection, id) {
      let record = get(getPath(collection, id)).data;
      return isId(id) && isCaller(record.ownerId) && record.deleted == false;
    }

    match /users/{userId} {
      function hasValidSettings(user) {
        return isText(user.displayName, 2, 30)
          && user.language in ['en', 'es', 'it', 'de']
          && user.visibleOnTrail is bool;
      }

      // `activeWalkId` moves only to a walk of the caller, and only once the previous one is not active.
      function hasValidActiveWalk(nextId, previousId) {
        return nextId == previousId || (
          isId(nextId)
          && isCaller(getAfter(getPath('walks', nextId)).data.ownerId)
          && (previousId == null
            || getAfter(getPath('walks', previousId)).data.get('status', null) != 'active'));
      }

      allow get: if isCaller(userId);
      allow create: if isCaller(userId) && isActiveAccount()
        && request.resource.data.keys().hasOnly(['displayName', 'language', 'visibleOnTrail', 'createdAt'])
        && hasValidSettings(request.resource.data)
        && isTime(request.resource.data.createdAt);
      allow update: if isCaller(userId) && isActiveAccount()
        && changesOnly(['displayName', 'language', 'visibleOnTrail', 'activeWalkId'])
        && hasValidSettings(request.resource.data)
        && hasValidActiveWalk(
          request.resource.data.get('activeWalkId', null), resource.data.get('activeWalkId', null));
    }

    match /walks/{walkId} {
      function isValidProgress(progress) {
        return progress == null || (
          progress.keys().hasOnly(['kmAlong', 'recordedAt'])
          && isKm(progress.kmAlong) && isTime(progress.recordedAt));
      }

      function isValidOpenStage(stage) {
        return stage == null || (
          stage.keys().hasOnly(['id', 'date', 'km'])
          && isId(stage.id) && isDate(stage.date) && isKm(stage.km));
      }

      function isValidWalk(walk) {
        return isId(walk.routeId)
          && walk.status in ['planned', 'active', 'paused', 'finished']
          && isLocationName(walk.startName) && isLocationName(walk.endName)
          && isKm(walk.startKm) && isKm(walk.endKm)
          && isTime(walk.createdAt)
          && (walk.startedAt == null || isTime(walk.startedAt))
          && (walk.startDate == null || isDate(walk.startDate))
          && (walk.finishedAt == null || isTime(walk.finishedAt))
          && (walk.finishDate == null || isDate(walk.finishDate))
          && isText(walk.timeZone, 0, 64)
          && isValidProgress(walk.progress)
          && isValidOpenStage(walk.openStage);
      }

      function isRouteUnlocked(routeId) {
        return routeId != 'le-puy'
          || getCaller().get('entitlements', []).hasAny(['route.le_puy', 'unlimited']);
      }

      function isValidTransition(walk) {
        return resource == null
          ? isRouteUnlocked(walk.routeId)
          : walk.routeId == resource.data.routeId
            && (resource.data.status != 'finished' || walk.status == 'finished');
      }

      function isOnlyActiveWalk(walk) {
        return walk.status != 'active'
          || getAfter(getPath('users', request.auth.uid)).data.get('activeWalkId', null) == walkId;
      }

      allow read: if canReadRecord();
      allow create, update: if isTombstoneWrite() || (
        isRecordWrite(['routeId', 'status', 'startName', 'endName', 'startKm', 'endKm', 'createdAt',
          'startedAt', 'startDate', 'finishedAt', 'finishDate', 'timeZone', 'progress', 'openStage'])
        && isValidWalk(request.resource.data)
        && isValidTransition(request.resource.data)
        && isOnlyActiveWalk(request.resource.data));
    }

    match /stageLogs/{stageLogId} {
      function isValidStageLog(log) {
        return (log.stageId == null || isId(log.stageId))
          && isDate(log.date) && isTime(log.startedAt) && isTime(log.endedAt) && isTime(log.durationMs)
          && isLocationName(log.startName) && isLocationName(log.endName)
          && isLocationName(log.overnightPlace)
          && isKm(log.endKm) && isKm(log.km)
          && log.track is string
          && log.ascentM is int && log.ascentM >= 0
          && log.healthSaved is bool;
      }

      allow read: if canReadRecord();
      allow create, update: if isTombstoneWrite() || (
        isRecordWrite(['walkId', 'stageId', 'date', 'startedAt', 'endedAt', 'durationMs', 'startName',
          'endName', 'endKm', 'track', 'km', 'ascentM', 'overnightPlace', 'healthSaved'])
        && isValidStageLog(request.resource.data)
        && ownsRecord('walks', request.resource.data.walkId));
    }

    match /photos/{id} {
      allow read: if canReadRecord();
      allow create, update: if isTombstoneWrite();
    }

    match /stamps/{id} {
      allow read: if canReadRecord();
      allow create, update: if isTombstoneWrite();
    }

    match /journalEntries/{id} {
      allow read: if canReadRecord();
      allow create, update: if isTombstoneWrite();
    }

    match /routes/{id} {
      allow read: if canReadRecord();
      allow create, update: if isTombstoneWrite();
    }

    match /places/{id} {
      allow read: if canReadRecord();
      allow create, update: if isTombstoneWrite();
    }

    match /followInvites/{id} {
      allow read: if canReadRecord();
      allow create, update: if isTombstoneWrite();
    }

    match /encouragements/{id} {
      allow read: if canReadRecord();
      allow create, update: if isTombstoneWrite();
    }
  }
}
