rules_version = '2';

// Whatever is not allowed here is denied, so a collection that is not named is the server's alone.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---- Limits. A test holds each against the one of the same name in domain/limits.ts.

    function titleLimit() { return 120; }
    function noteLimit() { return 2000; }
    function textLimit() { return 50000; }
    function fileNameLimit() { return 255; }
    function nameLimit() { return 100; }
    function relationshipLimit() { return 60; }
    function emailLimit() { return 254; }
    function personNotesLimit() { return 2000; }
    function waveformBarsLimit() { return 64; }
    function linkDaysLimit() { return 36500; }
    function recipientsLimit() { return 500; }
    function groupsPerMemoryLimit() { return 50; }

    // ---- Who is asking

    function acceptsSignIn(account) {
      return account.get('deletedAt', null) == null
        && (account.get('cutoffAt', null) == null
          || request.auth.token.auth_time * 1000 >= account.cutoffAt.toMillis());
    }

    // An ID token outlives a sign-out or deletion by up to an hour, so the account has the last word.
    function signedIn() {
      return request.auth != null
        && (!exists(/databases/$(database)/documents/accounts/$(request.auth.uid))
          || acceptsSignIn(get(/databases/$(database)/documents/accounts/$(request.auth.uid)).data));
    }

    function ownsStored() {
      return resource.data.ownerId == request.auth.uid;
    }

    // The outbox looks before it creates, so that a repeated step never overwrites anything.
    function ownsStoredIfAny() {
      return resource == null || ownsStored();
    }

    function ownsWritten() {
      return request.resource.data.ownerId == request.auth.uid;
    }

    // ---- What is being written

    function field(name) {
      return request.resource.data.get(name, null);
    }

    function changesOnly(names) {
      return request.resource.data.diff(resource == null ? {} : resource.data)
        .affectedKeys().hasOnly(names);
    }

    // A field of the server's may be spelled out as null, but never given or stripped of a value.
    function leftAlone(name) {
      return field(name) == (resource == null ? null : resource.data.get(name, null));
    }

    function isId(id) {
      return id.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,299}');
    }

    function keepsId(id) {
      return request.resource.data.get('id', id) == id;
    }

    function isText(value, limit) {
      return value is string && value.size() <= limit;
    }

    function isRequiredText(value, limit) {
      return isText(value, limit) && value.trim() != '';
    }

    function isOptionalText(value, limit) {
      return value == null || isText(value, limit);
    }

    // Rules have no loops. Only a list of strings without a slash survives joining and splitting.
    function isIdList(value, limit) {
      return value is list && value.size() <= limit
        && (value.size() == 0 || value.join('/').split('/') == value);
    }

    function hasValidCreatedAt() {
      return request.resource.data.get('createdAt', request.time) is timestamp;
    }

    // Other devices sync by `updatedAt`, so it is the server's time and never the phone's.
    function isStamped() {
      return field('updatedAt') == request.time;
    }

    function isMarker() {
      return request.resource.data.keys().hasOnly(['ownerId', 'deleted', 'updatedAt'])
        && field('deleted') == true
        && isStamped();
    }

    function wasDeleted() {
      return resource != null && resource.data.get('deleted', false) == true;
    }

    // ---- Written by the owner's app

    match /users/{uid} {
      function profileFields() {
        return ['displayName', 'theme', 'notifyOpened', 'notifySparkAnswer', 'defaultLinkDays', 'timeZone'];
      }

      function isProfile(user) {
        let days = user.get('defaultLinkDays', null);
        return isText(user.get('displayName', ''), nameLimit())
          && user.get('theme', 'system') in ['light', 'dark', 'system']
          && user.get('notifyOpened', true) is bool
          && user.get('notifySparkAnswer', true) is bool
          && (days == null || (days is int && days > 0 && days <= linkDaysLimit()))
          && isText(user.get('timeZone', ''), nameLimit());
      }

      function isOwnAppleSub(sub) {
        return sub == null || sub in request.auth.token.firebase.identities['apple.com'];
      }

      allow get: if signedIn() && request.auth.uid == uid;

      allow create: if signedIn() && request.auth.uid == uid
        && changesOnly(profileFields().concat(['id', 'appleSub', 'photoKey', 'createdAt']))
        && keepsId(uid)
        && isOwnAppleSub(field('appleSub'))
        && leftAlone('photoKey')
        && hasValidCreatedAt()
        && isProfile(request.resource.data);

      allow update: if signedIn() && request.auth.uid == uid
        && changesOnly(profileFields())
        && isProfile(request.resource.data);
    }

    match /people/{personId} {
      // One address and nothing else, so that no message can be made to reach a second one.
      function isEmail(value) {
        return value == null
          || (isText(value, emailLimit()) && value.matches('[^\\s@,;<>]+@[^\\s@,;<>]+'));
      }

      function isPhone(value) {
        return value == null || (value is string && value.matches('[+][1-9][0-9]{1,14}'));
      }

      function isBirthday(value) {
        return value == null || value is timestamp
          || (value is string && value.matches('([0-9]{4}|-)-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])'));
      }

      function isPerson() {
        return changesOnly(['id', 'ownerId', 'name', 'relationship', 'email', 'phone', 'birthday',
            'notes', 'pushUserId', 'createdAt', 'updatedAt'])
          && keepsId(personId)
          && leftAlone('pushUserId')
          && (isStamped() || leftAlone('updatedAt'))
          && hasValidCreatedAt()
          && isRequiredText(field('name'), nameLimit())
          && isOptionalText(field('relationship'), relationshipLimit())
          && isOptionalText(field('notes'), personNotesLimit())
          && isEmail(field('email'))
          && isPhone(field('phone'))
          && (field('email') != null || field('phone') != null)
          && isBirthday(field('birthday'));
      }

      allow get: if signedIn() && ownsStoredIfAny();
      allow list: if signedIn() && ownsStored();

      // 'me' stands for the owner among a memory's recipients.
      allow create, update: if signedIn() && ownsStoredIfAny() && ownsWritten()
        && isId(personId) && personId != 'me'
        && (isMarker() || (!wasDeleted() && isPerson()));

      allow delete: if signedIn() && ownsStored() && !wasDeleted();
    }

    match /groups/{groupId} {
      function isGroup() {
        return changesOnly(['id', 'ownerId', 'name', 'memberIds', 'createdAt', 'updatedAt'])
          && keepsId(groupId)
          && (isStamped() || leftAlone('updatedAt'))
          && hasValidCreatedAt()
          && isRequiredText(field('name'), nameLimit())
          && isIdList(request.resource.data.get('memberIds', []), recipientsLimit());
      }

      allow get: if signedIn() && ownsStoredIfAny();
      allow list: if signedIn() && ownsStored();

      allow create, update: if signedIn() && ownsStoredIfAny() && ownsWritten()
        && isId(groupId)
        && (isMarker() || (!wasDeleted() && isGroup()));

      allow delete: if signedIn() && ownsStored() && !wasDeleted();
    }

    // Status, timing, media and deletion go through the server's calls.
    match /memories/{memoryId} {
      function contentFields() {
        return ['title', 'note', 'text', 'personIds', 'groupIds', 'channels'];
      }

      function isContent(memory) {
        let channels = memory.get('channels', {});
        return isRequiredText(field('title'), titleLimit())
          && isOptionalText(field('note'), noteLimit())
          && isOptionalText(field('text'), textLimit())
          && isIdList(memory.get('personIds', []), recipientsLimit())
          && isIdList(memory.get('groupIds', []), groupsPerMemoryLimit())
          && channels is map && channels.size() <= recipientsLimit()
          && channels.values().hasOnly(['push', 'email', 'sms']);
      }

      function isOrigin(memory) {
        let seconds = memory.get('durationSec', null);
        let waveform = memory.get('waveform', []);
        return field('kind') in ['video', 'audio', 'photo', 'text', 'upload']
          && (seconds == null || (seconds is number && seconds >= 0))
          && waveform is list && waveform.size() <= waveformBarsLimit()
          && isOptionalText(field('fileName'), fileNameLimit())
          && hasValidCreatedAt();
      }

      function isDraft() {
        return changesOnly(contentFields().concat(['id', 'ownerId', 'status', 'kind', 'durationSec',
            'waveform', 'fileName', 'createdAt', 'updatedAt', 'mediaKey', 'mimeType', 'sizeBytes',
            'sendAt', 'milestoneLabel', 'sourceSparkResponseId']))
          && keepsId(memoryId)
          && field('status') == 'draft'
          && leftAlone('mediaKey') && leftAlone('mimeType') && leftAlone('sizeBytes')
          && leftAlone('sendAt') && leftAlone('milestoneLabel') && leftAlone('sourceSparkResponseId')
          && isOrigin(request.resource.data)
          && isContent(request.resource.data);
      }

      function isEdit() {
        return resource.data.status in ['draft', 'scheduled', 'held']
          && changesOnly(contentFields().concat(['unseen', 'updatedAt']))
          && isContent(request.resource.data);
      }

      function marksSeen() {
        return changesOnly(['unseen', 'updatedAt']) && field('unseen') == false;
      }

      allow get: if signedIn() && ownsStoredIfAny();
      allow list: if signedIn() && ownsStored();

      allow create: if signedIn() && ownsWritten() && isId(memoryId) && isStamped() && isDraft();

      allow update: if signedIn() && ownsStored() && !wasDeleted() && isStamped()
        && (field('unseen') == false || leftAlone('unseen'))
        && (marksSeen() || isEdit());
    }

    // ---- Written by the server, read by the owner

    // Readable past the cutoff too: this is how an open app learns that it was signed out.
    match /accounts/{uid} {
      allow get: if request.auth != null && request.auth.uid == uid;
    }

    match /deliveries/{id} {
      allow read: if signedIn() && ownsStored();
    }

    match /stops/{id} {
      allow read: if signedIn() && ownsStored();
    }

    match /sparks/{id} {
      allow read: if signedIn() && ownsStored();
    }

    match /sparkInvites/{id} {
      allow read: if signedIn() && ownsStored();
    }

    match /sparkResponses/{id} {
      allow read: if signedIn() && ownsStored();
    }

    match /exportJobs/{id} {
      allow read: if signedIn() && ownsStored();
    }
  }
}
