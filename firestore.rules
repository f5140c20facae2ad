rules_version = '2';

// Cloud Functions write every shared document. A client writes only its own staffPreferences.
// A collection without a rule (deviceCodes, displayRemovals, rateLimits) is closed to all clients.
service cloud.firestore {
  match /databases/{database}/documents {
    function getStaffUser() {
      return get(/databases/$(database)/documents/staffUsers/$(request.auth.uid)).data;
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function hasRole(orgId, roles) {
      return request.auth != null && getStaffUser().org_id == orgId && getStaffUser().role in roles;
    }

    function isStaff(orgId) {
      return hasRole(orgId, ['admin', 'operator', 'display']);
    }

    function isOperator(orgId) {
      return hasRole(orgId, ['admin', 'operator']);
    }

    function isOptionalId(value) {
      return value == null || (value is string && value.size() <= 128);
    }

    function isValidPreferences(data) {
      return data.keys().hasOnly(['org_id', 'unit_id', 'service_point_id'])
        && isOptionalId(data.unit_id)
        && isOptionalId(data.service_point_id);
    }

    match /organisations/{orgId} {
      allow read: if isStaff(resource.data.org_id);
    }

    match /staffUsers/{userId} {
      allow get: if isUser(userId);
      allow read: if hasRole(resource.data.org_id, ['admin']);
    }

    match /staffPreferences/{userId} {
      allow get: if isUser(userId);
      allow create, update: if isUser(userId)
        && isOperator(request.resource.data.org_id)
        && isValidPreferences(request.resource.data);
    }

    match /units/{unitId} {
      allow read: if isStaff(resource.data.org_id);
    }

    match /servicePoints/{servicePointId} {
      allow read: if isStaff(resource.data.org_id);
    }

    match /unitSettings/{unitId} {
      allow read: if isStaff(resource.data.org_id);
    }

    match /queueStates/{unitId} {
      allow read: if isStaff(resource.data.org_id);
    }

    match /tickets/{ticketId} {
      allow read: if isOperator(resource.data.org_id)
        || (isStaff(resource.data.org_id) && resource.data.status == 'waiting');
    }

    match /callEvents/{eventId} {
      allow read: if isOperator(resource.data.org_id)
        || (isStaff(resource.data.org_id) && resource.data.created_at > request.time - duration.value(48, 'h'));
    }

    match /displayHeartbeats/{deviceId} {
      allow read: if isOperator(resource.data.org_id);
    }
  }
}
