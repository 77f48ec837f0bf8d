rules_version = '2';

// Whatever is not allowed here is denied. Callable functions write through the Admin SDK.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // An ID token stays valid for up to an hour after its account is deleted.
    function canWrite(userId) {
      return isOwner(userId) && !exists(/databases/$(database)/documents/deletionRequests/$(userId));
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function isIntInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isString(value, maxLength) {
      return value is string && value.size() >= 1 && value.size() <= maxLength;
    }

    function isList(value, maxLength) {
      return value is list && value.size() >= 1 && value.size() <= maxLength;
    }

    // timestamp.date raises an error, which denies the request, for a date that does not exist.
    function isLocalDate(value) {
      return value is string
        && value.matches('(19|20)[0-9]{2}-[0-9]{2}-[0-9]{2}')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])).day() == int(value[8:10]);
    }

    // Rules have no time zones, so the date is taken where it begins first, at UTC+14.
    function isAtLeast13(birthDate) {
      let now = request.time + duration.value(14, 'h');
      let latestBirthDate = (now.year() - 13) * 10000 + now.month() * 100 + now.day();
      return int(birthDate.replace('-', '')) <= latestBirthDate;
    }

    function isValidPosition(sport, position) {
      let positionsBySport = {
        'volleyball': ['setter', 'outside_hitter', 'opposite', 'middle_blocker', 'libero'],
        'basketball': ['point_guard', 'shooting_guard', 'small_forward', 'power_forward', 'center']
      };
      return position in positionsBySport.get(sport, []);
    }

    function isValidProfile(data, userId) {
      return hasExactKeys(data, [
          'id', 'email', 'createdAt', 'birthDate', 'sport', 'position', 'standingReachCm',
          'trainingDaysPerWeek', 'knowsJump', 'initialEstimateCm', 'timeZone'
        ])
        && data.id == userId
        && data.email is string && data.email.size() <= 320
        && isLocalDate(data.birthDate) && isAtLeast13(data.birthDate)
        && isValidPosition(data.sport, data.position)
        && (data.standingReachCm == null || isIntInRange(data.standingReachCm, 120, 320))
        && isIntInRange(data.trainingDaysPerWeek, 1, 7)
        && data.knowsJump is bool
        && (data.initialEstimateCm == null || isIntInRange(data.initialEstimateCm, 5, 150))
        && isString(data.timeZone, 64);
    }

    function isValidSyncedDocument(data, userId, documentId) {
      return data.id == documentId
        && data.userId == userId
        && data.deleted is bool
        && data.updatedAt == request.time;
    }

    function isValidWorkout(data) {
      return hasExactKeys(data, ['id', 'userId', 'name', 'source', 'exercises', 'deleted', 'updatedAt'])
        && data.source == 'user'
        && isString(data.name, 60)
        && isList(data.exercises, 30);
    }

    function isValidWorkoutLog(data) {
      return hasExactKeys(data, [
          'id', 'userId', 'workoutId', 'workoutName', 'exerciseNames', 'performedAt', 'localDate',
          'sets', 'deleted', 'updatedAt'
        ])
        && isString(data.workoutId, 128)
        && isString(data.workoutName, 60)
        && isList(data.exerciseNames, 30)
        && data.performedAt is timestamp
        && isLocalDate(data.localDate)
        && isList(data.sets, 600);
    }

    match /users/{userId} {
      allow get: if isOwner(userId);
      allow create: if canWrite(userId)
        && isValidProfile(request.resource.data, userId)
        && request.resource.data.createdAt == request.time;
      allow update: if canWrite(userId)
        && isValidProfile(request.resource.data, userId)
        && request.resource.data.createdAt == resource.data.createdAt;

      match /measurements/{measurementId} {
        allow read: if isOwner(userId);
      }

      match /goals/{goalId} {
        allow read: if isOwner(userId);
      }

      match /cards/{cardId} {
        allow read: if isOwner(userId);
      }

      match /workouts/{workoutId} {
        allow read: if isOwner(userId);
        allow create, update: if canWrite(userId)
          && (resource == null || resource.data.source == 'user')
          && isValidSyncedDocument(request.resource.data, userId, workoutId)
          && isValidWorkout(request.resource.data);
      }

      match /workoutLogs/{logId} {
        allow read: if isOwner(userId);
        allow create, update: if canWrite(userId)
          && isValidSyncedDocument(request.resource.data, userId, logId)
          && isValidWorkoutLog(request.resource.data);
      }
    }

    match /entitlements/{userId} {
      allow get: if isOwner(userId);
    }

    match /deletionRequests/{userId} {
      allow get: if isOwner(userId);
    }
  }
}
