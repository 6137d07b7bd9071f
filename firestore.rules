rules_version = '2';

// Everything that no rule allows is denied, including signInCodes and rateLimits.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(authUid) {
      return isSignedIn() && request.auth.uid == authUid;
    }

    function hasNurseRole() {
      return isSignedIn()
        && get(/databases/$(database)/documents/roles/$(request.auth.uid)).data.role == 'nurse';
    }

    function isOwner() {
      return isUser(resource.data.authUid);
    }

    // An absent document has no owner. Reading it reports the absence instead of an error.
    function isOwnerOrAbsent() {
      return isSignedIn() && (resource == null || isOwner());
    }

    function hasOnlyCityKeys(city) {
      return city.keys().hasOnly(['name', 'postcode', 'isListed']);
    }

    function hasOnlyNurseKeys(nurse) {
      return nurse.keys().hasOnly([
        'authUid', 'surname', 'firstName', 'rpps', 'city', 'signatureStrokes', 'signatureVersion',
        'createdAt', 'updatedAt'
      ]) && hasOnlyCityKeys(nurse.get('city', {}));
    }

    function hasOnlyDeceasedKeys(deceased) {
      return deceased.keys().hasOnly([
        'surname', 'usageName', 'firstNames', 'birthDate', 'birthCity', 'sex', 'homeAddress',
        'homeCity', 'homeAddressConfirmed'
      ]) && hasOnlyCityKeys(deceased.get('birthCity', {})) && hasOnlyCityKeys(deceased.get('homeCity', {}));
    }

    function hasOnlyDraftKeys(draft) {
      return draft.keys().hasOnly([
        'id', 'authUid', 'status', 'deviceId', 'phase', 'createdAt', 'updatedAt',
        'sourceDossierId', 'supersededToken', 'supersededSealedAt', 'correctionReason',
        'callTime', 'callTimeConfirmed', 'callerRole', 'locationType', 'address', 'deathCity', 'contextText',
        'scopeChecks', 'respectAcknowledgedAt', 'observations', 'datingChoice', 'examinedAt',
        'deathTime', 'deathTimePrecision', 'gpsStatus', 'gpsLat', 'gpsLng', 'gpsAccuracyM',
        'outcome', 'decisionAt', 'refusalReason', 'callLogs', 'deceased', 'identityWithdrawnAt',
        'batteryProsthesis', 'familyInformed', 'notifiedParties', 'funeralContactRole',
        'certDeclMode', 'certDeclAt', 'declarationWithdrawnAt', 'events'
      ]) && hasOnlyCityKeys(draft.get('deathCity', {})) && hasOnlyDeceasedKeys(draft.get('deceased', {}));
    }

    function hasOnlyEventKeys(event) {
      return event.keys().hasOnly(['id', 'authUid', 'dossierId', 'eventType', 'occurredAt']);
    }

    function hasOnlyDeletionKeys(event) {
      return event.keys().hasOnly(['authUid', 'dossierId', 'eventType', 'deviceId']);
    }

    match /roles/{authUid} {
      allow get: if isUser(authUid);
    }

    match /nurses/{authUid} {
      allow get: if isUser(authUid);
      allow create, update: if isUser(authUid)
        && hasNurseRole()
        && request.resource.data.authUid == authUid
        && hasOnlyNurseKeys(request.resource.data);
    }

    match /dossiers/{dossierId} {
      function isOwnDraftOrAbsent() {
        return resource == null || (isOwner() && resource.data.status == 'draft');
      }

      function isValidDraft(draft) {
        return isUser(draft.authUid)
          && draft.status == 'draft'
          && draft.get('id', dossierId) == dossierId
          && hasOnlyDraftKeys(draft);
      }

      // An upload that timed out can arrive after the deletion that followed it.
      function isDeletedByItsDevice(draft) {
        return exists(/databases/$(database)/documents/events/$(dossierId + '_' + draft.get('deviceId', '')));
      }

      allow get: if isOwnerOrAbsent();
      allow list: if isOwner();
      allow create, update: if hasNurseRole()
        && isOwnDraftOrAbsent()
        && isValidDraft(request.resource.data)
        && !isDeletedByItsDevice(request.resource.data);
      allow delete: if hasNurseRole() && isOwnDraftOrAbsent();
    }

    match /seals/{verifyToken} {
      allow get: if isOwnerOrAbsent();
      allow list: if isOwner();
    }

    match /supersessions/{supersededToken} {
      allow get: if isOwnerOrAbsent();
      allow list: if isOwner();
    }

    match /events/{eventId} {
      function isValidEvent(event) {
        return isUser(event.authUid)
          && event.get('id', eventId) == eventId
          && !eventId.matches('[0-9a-f-]{36}_[0-9a-f-]{36}') // Reserved for deletions.
          && event.eventType in ['qr_shown', 'pdf_shared', 'exported']
          && event.dossierId is string
          && event.occurredAt is string
          && hasOnlyEventKeys(event);
      }

      function isValidDeletion(event) {
        return isUser(event.authUid)
          && event.eventType == 'draft_deleted'
          && eventId == event.dossierId + '_' + event.deviceId
          && hasOnlyDeletionKeys(event)
          && !existsAfter(/databases/$(database)/documents/dossiers/$(event.dossierId));
      }

      allow get: if isOwnerOrAbsent();
      allow list: if isOwner();
      allow create: if hasNurseRole()
        && (isValidEvent(request.resource.data) || isValidDeletion(request.resource.data));
      // An upload whose reply was lost is sent again: it must succeed, and it changes nothing.
      allow update: if hasNurseRole() && isOwner() && request.resource.data == resource.data;
    }
  }
}
