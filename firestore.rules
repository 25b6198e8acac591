rules_version = '2';

// Clients write only what is theirs alone: preferences, a notice's read mark, their own messages
// and reports. Everything else goes through the `api` function. Unlisted paths are denied.
// Sizes repeat domain/limits.ts, and test/rules checks that they agree.
service cloud.firestore {
  match /databases/{database}/documents {
    function getMember(uid) {
      return get(/databases/$(database)/documents/users/$(uid)).data;
    }

    function getAccount(uid) {
      return get(/databases/$(database)/documents/users/$(uid)/private/account).data;
    }

    function isCaller(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // An ID token outlives a password reset, suspension and deletion, so the member's profile decides.
    function isSignInValid() {
      let validFrom = getMember(request.auth.uid).get('signInsValidFrom', timestamp.value(0));
      return request.auth.token.auth_time * 1000 >= validFrom.toMillis();
    }

    function isActiveMember() {
      return request.auth != null && getMember(request.auth.uid).status == 'active' && isSignInValid();
    }

    function isOwner(uid) {
      return isCaller(uid) && isActiveMember();
    }

    function includesCaller(uids) {
      return isActiveMember() && request.auth.uid in uids;
    }

    function isParticipant(conversation) {
      return includesCaller(conversation.participantIds);
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    match /users/{uid} {
      allow get: if isCaller(uid) || isActiveMember();

      match /private/account {
        allow get: if isCaller(uid) && (resource == null || isSignInValid());
      }

      match /private/preferences {
        function isValidPreferences(data) {
          let categories = ['loans', 'reminders', 'messages', 'sos', 'alerts', 'community'];
          let mutedCategories = data.get('mutedCategories', []);
          return data.keys().hasOnly(['radiusKm', 'distanceUnit', 'distanceOrigin', 'mutedCategories'])
            && data.get('radiusKm', 5) in [1, 2, 5, 10, 25]
            && data.get('distanceUnit', 'km') in ['km', 'mi']
            && data.get('distanceOrigin', 'device') in ['device', 'home']
            && mutedCategories is list
            && mutedCategories.size() <= categories.size()
            && mutedCategories.hasOnly(categories);
        }

        allow get: if isOwner(uid);
        allow create, update: if isOwner(uid) && isValidPreferences(request.resource.data);
      }

      match /notices/{noticeId} {
        allow read: if isOwner(uid);
        allow update: if isOwner(uid)
          && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['isRead'])
          && request.resource.data.isRead == true;
      }

      match /neighbors/{neighborId} {
        allow read: if isOwner(uid);
      }

      match /savedTools/{toolId} {
        allow read, delete: if isOwner(uid);
      }

      match /savedSearches/{searchId} {
        allow read, delete: if isOwner(uid);
      }
    }

    match /tools/{toolId} {
      function isVisible() {
        return resource.data.isListed == true || isCaller(resource.data.ownerId);
      }

      allow get: if isActiveMember() && (resource == null || isVisible());
      allow list: if isActiveMember() && isVisible() && request.query.limit <= 5000;
    }

    match /pickupDirections/{toolId} {
      allow get: if isActiveMember() && (resource == null || isCaller(resource.data.ownerId));
    }

    // A query passes only if its filter implies a clause, so each field that one filters on has its
    // own. All of these fields hold participants only.
    match /loans/{loanId} {
      allow read: if isParticipant(resource.data)
        || isOwner(resource.data.lenderId)
        || isOwner(resource.data.borrowerId)
        || includesCaller(resource.data.unreadBy)
        || includesCaller(resource.data.awaitedIds);
    }

    match /threads/{threadId} {
      allow read: if isParticipant(resource.data) || includesCaller(resource.data.unreadBy);
    }

    match /{collection}/{conversationId}/messages/{messageId} {
      function getConversation() {
        return get(/databases/$(database)/documents/$(collection)/$(conversationId)).data;
      }

      function canReadMessages() {
        return collection in ['loans', 'threads'] && isParticipant(getConversation());
      }

      function acceptsMessagesFrom(uid, otherId) {
        return getMember(uid).status == 'active' && !(otherId in getAccount(uid).blockedIds);
      }

      function isContactAllowed(participantIds) {
        return acceptsMessagesFrom(participantIds[0], participantIds[1])
          && acceptsMessagesFrom(participantIds[1], participantIds[0]);
      }

      // A flood limit. The message trigger maintains the count, so a burst can overshoot it.
      function isBelowUnreadLimit(conversation) {
        let recipientId = conversation.participantIds.removeAll([request.auth.uid])[0];
        return conversation.get(['unreadCounts', recipientId], 0) < 200;
      }

      function isValidMessage(data) {
        return hasExactFields(data, ['senderId', 'text', 'sentAt'])
          // The id becomes the push's collapse id, which APNs limits to 64 bytes.
          && messageId.matches('[A-Za-z0-9_-]{1,64}')
          && isCaller(data.senderId)
          && isText(data.text, 1000)
          && data.sentAt == request.time;
      }

      allow read: if canReadMessages();
      allow create: if canReadMessages()
        && isValidMessage(request.resource.data)
        && isContactAllowed(getConversation().participantIds)
        && isBelowUnreadLimit(getConversation());
    }

    match /reviews/{reviewId} {
      allow read: if isActiveMember();
    }

    match /sosRequests/{sosId} {
      allow read: if isOwner(resource.data.authorId);
    }

    match /reports/{reportId} {
      function isValidReport(data) {
        let targetCollections = {'user': 'users', 'tool': 'tools', 'review': 'reviews'};
        return hasExactFields(data, ['reporterId', 'targetType', 'targetId', 'reason', 'createdAt'])
          // The id allows one report per reporter and target.
          && reportId == data.reporterId + '_' + data.targetType + '_' + data.targetId
          && exists(/databases/$(database)/documents/$(targetCollections[data.targetType])/$(data.targetId))
          && isText(data.reason, 500)
          && data.createdAt == request.time;
      }

      allow create: if isOwner(request.resource.data.reporterId)
        && isValidReport(request.resource.data);
    }
  }
}
