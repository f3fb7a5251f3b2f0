rules_version = '2';

// A collection that is not matched here is readable and writable only by the server.
service cloud.firestore {
  match /databases/{database}/documents {
    // Identity

    // An ID token stays valid for up to an hour after its sessions are revoked or its account is
    // deleted. The server leaves a marker under the hash of the user id.
    function getMarkerPath(collection) {
      return getPath(collection, hashing.sha256(request.auth.uid).toHexString().lower());
    }

    function isValidSession() {
      return request.auth != null && (
        !exists(getMarkerPath('sessionRevocations'))
        || request.auth.token.auth_time >= get(getMarkerPath('sessionRevocations')).data.validFromSeconds);
    }

    function isActiveAccount() {
      return isValidSession() && !exists(getMarkerPath('deletedAccounts'));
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
      return (resource == null || isCaller(resource.data.ownerId)) && isValidSession();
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
        && changesOnly(['displayName', 'language', 'visibleOnTrail', 'activeWalkId', 'syncedAt'])
        && request.resource.data.get('syncedAt', request.time) is timestamp
        && hasValidSettings(request.resource.data)
        && hasValidActiveWalk(
          request.resource.data.get('activeWalkId', null), resource.data.get('activeWalkId', null));
    }

    match /walks/{walkId} {
      function isValidProgress(progress) {
        return progress == null || (
          progress.keys().hasOnly(['kmAlong', 'recordedAt', 'isOffRoute'])
          && isKm(progress.kmAlong) && progress.kmAlong * 2 == math.floor(progress.kmAlong * 2)
          && isTime(progress.recordedAt)
          && progress.get('isOffRoute', false) is bool);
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

    // Photos and stamps

    function isMediaUrl(value) {
      return value == null || isText(value, 1, 500);
    }

    match /photos/{id} {
      function isValidPhoto(photo) {
        return isMediaUrl(photo.url)
          && ((photo.lon == null && photo.lat == null) || hasCoordinates(photo))
          && photo.width is int && isNumberBetween(photo.width, 1, 1600)
          && photo.height is int && isNumberBetween(photo.height, 1, 1600)
          && isTime(photo.takenAt)
          && isDate(photo.date)
          && ownsRecord('walks', photo.walkId);
      }

      allow read: if canReadRecord();
      allow create, update: if isTombstoneWrite() || (
        isRecordWrite(['walkId', 'url', 'lon', 'lat', 'width', 'height', 'takenAt', 'date'])
        && isValidPhoto(request.resource.data));
    }

    match /stamps/{id} {
      function isValidStamp(stamp) {
        return isMediaUrl(stamp.photoUrl)
          && isLocationName(stamp.place)
          && isDate(stamp.date)
          && isTime(stamp.createdAt)
          && ownsRecord('walks', stamp.walkId);
      }

      allow read: if canReadRecord();
      allow create, update: if isTombstoneWrite() || (
        isRecordWrite(['walkId', 'photoUrl', 'place', 'date', 'createdAt'])
        && isValidStamp(request.resource.data));
    }

    match /mediaFiles/{fileId} {
      // The record must be live, so that an upload that arrives after its tombstone stores nothing.
      function isValidFile(file) {
        return file.keys().toSet() == ['ownerId', 'collection', 'recordId', 'variant', 'bytes'].toSet()
          && isCaller(file.ownerId)
          && file.collection in ['photos', 'stamps']
          && file.variant in ['thumbnail', 'image']
          && fileId == [file.collection, file.recordId, file.variant].join('.')
          && file.bytes is bytes
          && file.bytes.size() <= (file.variant == 'image' ? 700000 : 60000)
          && ownsRecord(file.collection, file.recordId);
      }

      allow get, delete: if canReadRecord();
      allow create, update: if isActiveAccount() && isValidFile(request.resource.data);
    }

    match /journalEntries/{entryId} {
      // Rules cannot iterate, so the ids are checked as one string.
      function isValidEntry(entry) {
        return isText(entry.text, 0, 5000)
          && entry.photoIds is list && entry.photoIds.size() <= 20
          && entry.photoIds.join(',').matches('([A-Za-z0-9_-]{1,128}(,|$))*')
          && isDate(entry.date) && isTime(entry.createdAt);
      }

      allow read: if canReadRecord();
      allow create, update: if isTombstoneWrite() || (
        isRecordWrite(['walkId', 'text', 'photoIds', 'date', 'createdAt'])
        && isValidEntry(request.resource.data)
        && ownsRecord('walks', request.resource.data.walkId));
    }

    match /routes/{routeId} {
      function isValidStage(stage) {
        return stage.keys().hasOnly(['endName', 'line', 'measurements'])
          && isLocationName(stage.endName) && stage.line is string;
      }

      // Rules cannot iterate. Readers validate the stages between the first and the last.
      function isValidRoute(route) {
        return isLocationName(route.name) && isLocationName(route.startName)
          && route.stages is list && isNumberBetween(route.stages.size(), 1, 200)
          && isValidStage(route.stages[0]) && isValidStage(route.stages[route.stages.size() - 1])
          && route.isArchived is bool && isTime(route.createdAt);
      }

      allow read: if canReadRecord();
      allow create, update: if isTombstoneWrite() || (
        isRecordWrite(['name', 'startName', 'stages', 'isArchived', 'createdAt'])
        && isValidRoute(request.resource.data));
    }

    match /places/{placeId} {
      function isValidPlace(place) {
        return isText(place.name, 1, 60) && isText(place.note, 0, 500)
          && place.type in ['water', 'food', 'shelter', 'other']
          && hasCoordinates(place) && isDate(place.date) && isTime(place.createdAt)
          && (place.walkId == null || ownsRecord('walks', place.walkId));
      }

      allow read: if canReadRecord();
      allow create, update: if isTombstoneWrite() || (
        isRecordWrite(['walkId', 'name', 'type', 'note', 'lon', 'lat', 'date', 'createdAt'])
        && isValidPlace(request.resource.data));
    }

    // The server creates invites and encouragements. Their owner changes only `field`.
    function isOwnerFieldUpdate(field) {
      return changesOnly([field, 'updatedAt', 'syncedAt'])
        && resource.data.deleted == false
        && isTime(request.resource.data.updatedAt)
        && request.resource.data.updatedAt >= resource.data.updatedAt
        && isOwnerWrite();
    }

    match /followInvites/{id} {
      allow read: if canReadRecord();
      allow create, update: if isTombstoneWrite();
      allow update: if isOwnerFieldUpdate('status')
        && request.resource.data.status in ['revoked', resource.data.status];
    }

    match /encouragements/{id} {
      allow read: if canReadRecord();
      allow create, update: if isTombstoneWrite();
      allow update: if isOwnerFieldUpdate('readAt')
        && (isTime(request.resource.data.readAt) || request.resource.data.readAt == resource.data.readAt);
    }

    // Trail

    function isWalkingRoute(routeId) {
      let walk = get(getPath('walks', getCaller().activeWalkId)).data;
      return walk.routeId == routeId && walk.status in ['active', 'paused'];
    }

    function isBoundedQuery() {
      return request.query.limit <= 50;
    }

    match /presence/{userId} {
      // `updatedAt` may lead the server's clock only slightly, so that every entry expires.
      function isValidPresence(presence) {
        return presence.keys().hasOnly(['userId', 'displayName', 'routeId', 'kmAlong', 'village', 'updatedAt'])
          && presence.userId == userId
          && presence.displayName == getCaller().displayName
          && isKm(presence.kmAlong) && math.floor(presence.kmAlong * 2) == presence.kmAlong * 2
          && isLocationName(presence.village)
          && isTime(presence.updatedAt)
          && presence.updatedAt <= (request.time + duration.value(1, 'h')).toMillis();
      }

      allow list: if isValidSession() && isBoundedQuery() && isWalkingRoute(resource.data.routeId);
      allow create, update: if isCaller(userId) && isActiveAccount()
        && getCaller().visibleOnTrail
        && isValidPresence(request.resource.data)
        && isWalkingRoute(request.resource.data.routeId);
      allow delete: if isCaller(userId);
    }

    match /bulletinPosts/{postId} {
      allow list: if isValidSession() && isBoundedQuery() && isWalkingRoute(resource.data.routeId);
    }

    match /connections/{pairId} {
      allow read: if isValidSession() && request.auth.uid in resource.data.memberIds;
    }

    match /messages/{messageId} {
      function isConnectionMember(pairId) {
        return isValidSession()
          && request.auth.uid in get(getPath('connections', pairId)).data.memberIds;
      }

      function isValidMessage(message) {
        return message.keys().hasOnly(['id', 'pairId', 'senderId', 'text', 'sentAt'])
          && message.id == messageId && isId(messageId) && isId(message.pairId)
          && isText(message.text, 1, 2000)
          && message.sentAt == request.time;
      }

      allow get: if isConnectionMember(resource.data.pairId);
      allow list: if isBoundedQuery() && isConnectionMember(resource.data.pairId);
      allow create: if isCaller(request.resource.data.senderId) && isActiveAccount()
        && isValidMessage(request.resource.data)
        && isConnectionMember(request.resource.data.pairId);
    }

    match /userBlocks/{blockId} {
      allow read: if isValidSession() && isCaller(resource.data.ownerId);
    }
  }
}
