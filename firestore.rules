rules_version = '2';

// Only a document's owner writes it. Whatever has no `allow` here is left to the server.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // An ID token outlives its deleted account by up to an hour.
    function isCallerDeleted() {
      return exists(/databases/$(database)/documents/accountDeletions/$(request.auth.uid));
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isLanguage(value) {
      return value is string && value.matches('[a-z]{2,3}(-[A-Za-z]{2,4})?');
    }

    function getUserPath(userId) {
      return /databases/$(database)/documents/users/$(userId);
    }

    function hasBlocked(ownerId, blockedUserId) {
      return exists(/databases/$(database)/documents/users/$(ownerId)/blocks/$(blockedUserId));
    }

    function getChangedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    match /users/{userId} {
      function getEditableProfileKeys() {
        return ['displayName', 'searchPrefixes', 'country', 'language', 'timeZone', 'autoTranslate',
          'notificationsEnabled'];
      }

      function isValidProfile(profile) {
        return isText(profile.displayName, 1, 60)
          && profile.searchPrefixes is list && profile.searchPrefixes.size() <= 200
          && profile.searchPrefixes.join('').size() <= 5000
          && profile.country.matches('[A-Z]{2}')
          && isLanguage(profile.language)
          && isText(profile.timeZone, 1, 64)
          && profile.autoTranslate is bool
          && profile.notificationsEnabled is bool;
      }

      allow get: if isSignedIn();
      allow list: if isSignedIn() && request.query.limit <= 25;
      allow create: if isUser(userId)
        && !isCallerDeleted()
        && request.resource.data.keys().hasOnly(getEditableProfileKeys().concat(['createdAt']))
        && request.resource.data.createdAt == request.time
        && isValidProfile(request.resource.data);
      allow update: if isUser(userId)
        && getChangedKeys().hasOnly(getEditableProfileKeys())
        && isValidProfile(request.resource.data);

      match /blocks/{blockedUserId} {
        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId) && blockedUserId != userId
          && request.resource.data == {'createdAt': request.time};
      }

      match /readMarkers/{conversationId} {
        allow read: if isUser(userId);
        allow create, update: if isUser(userId)
          && request.resource.data.keys().hasOnly(['readCount', 'updatedAt'])
          && request.resource.data.updatedAt == request.time
          && request.resource.data.readCount is int
          && request.resource.data.readCount >= (resource == null ? 0 : resource.data.readCount);
      }

      match /pushTokens/{deviceId} {
        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId)
          && request.resource.data.keys().hasOnly(['token', 'updatedAt'])
          && request.resource.data.updatedAt == request.time
          && isText(request.resource.data.token, 1, 4096);
      }
    }

    match /conversations/{conversationId} {
      allow read: if isSignedIn() && request.auth.uid in resource.data.memberIds;

      match /messages/{messageId} {
        function getConversation() {
          return get(/databases/$(database)/documents/conversations/$(conversationId)).data;
        }

        function isOpenConversation(conversation) {
          let ids = conversation.memberIds;
          let window = conversation.get(['rateWindows', request.auth.uid], {'count': 0});
          return request.auth.uid in ids
            && (window.count < 600 || window.expiresAt <= request.time)
            && !conversation.get(['members', ids[0], 'isDeleted'], false)
            && !conversation.get(['members', ids[1], 'isDeleted'], false)
            && !hasBlocked(ids[0], ids[1])
            && !hasBlocked(ids[1], ids[0]);
        }

        function hasOnlyMessageKeys(message, contentKeys) {
          return message.keys().hasOnly(contentKeys.concat(['clientId', 'conversationId', 'senderId', 'kind',
            'body', 'sourceLang', 'translations', 'sentAt', 'status']));
        }

        function hasValidContent(message, memberIds) {
          return (message.kind == 'text' && hasOnlyMessageKeys(message, []) && message.body != '')
            || (message.kind == 'image' && hasOnlyMessageKeys(message, ['attachmentUrl'])
              && isChatPhotoUrl(message.attachmentUrl, conversationId))
            || (message.kind == 'listing' && hasOnlyMessageKeys(message, ['listingRef'])
              && isAllowedListingRef(message.listingRef, memberIds));
        }

        function isValidMessage(message, conversation) {
          return isUser(message.senderId)
            && message.clientId == messageId
            && messageId.matches('[A-Za-z0-9-]{1,64}')
            && message.conversationId == conversationId
            && isText(message.body, 0, 4000)
            && isLanguage(message.sourceLang)
            && message.translations == {}
            && message.sentAt == request.time
            && message.status == 'sent'
            && hasValidContent(message, conversation.memberIds)
            && isOpenConversation(conversation);
        }

        // The server names a conversation after its two members, so a read needs no lookup.
        allow read: if isSignedIn() && request.auth.uid in conversationId.split('_');
        // Chat is evidence: no client updates or deletes a message.
        allow create: if isSignedIn() && isValidMessage(request.resource.data, getConversation());
      }
    }

    function isChatPhotoUrl(url, conversationId) {
      return url.matches('media://chats/[A-Za-z0-9_-]{1,200}/[A-Za-z0-9_-]{1,200}')
        && url.split('/')[3] == conversationId;
    }

    // The sender gives only the address. The server writes the title, price and picture.
    function isMarketplaceListingRef(listingRef) {
      return listingRef.keys().hasOnly(['source', 'url', 'title'])
        && listingRef.title in ['', listingRef.url]
        && listingRef.url.matches(
          'https://(www[.])?morphmarket[.]com/[a-z]{2,3}/c(/[a-z0-9_-]{1,80}){1,6}/[0-9]{1,12}/?');
    }

    // The other member's item can be shared only while it is listed, and only at its real price.
    function canShareItem(listingRef, item, memberIds) {
      return item.ownerId in memberIds
        && !item.get('isDeleted', false)
        && (!('imageUrl' in listingRef) || listingRef.imageUrl in item.photos)
        && (isUser(item.ownerId)
          || (item.listed
            && listingRef.get('priceMinor', item.priceMinor) == item.priceMinor
            && listingRef.get('currency', item.currency) == item.currency));
    }

    function isInventoryListingRef(listingRef, memberIds) {
      return listingRef.keys().hasOnly(['source', 'itemId', 'title', 'morph', 'priceMinor', 'currency', 'imageUrl'])
        && listingRef.itemId.matches('[A-Za-z0-9_-]{1,200}')
        && isText(listingRef.title, 1, 500)
        && isText(listingRef.get('morph', ''), 0, 500)
        && listingRef.get('priceMinor', 0) is int && listingRef.get('priceMinor', 0) >= 0
        && (!('currency' in listingRef) || listingRef.currency.matches('[A-Z]{3}'))
        && canShareItem(
          listingRef, get(/databases/$(database)/documents/inventory/$(listingRef.itemId)).data, memberIds);
    }

    function isAllowedListingRef(listingRef, memberIds) {
      return (listingRef.source == 'marketplace' && isMarketplaceListingRef(listingRef))
        || (listingRef.source == 'inventory' && isInventoryListingRef(listingRef, memberIds));
    }

    match /inventory/{itemId} {
      function getEditableItemKeys() {
        return ['species', 'morph', 'sex', 'hatchDate', 'priceMinor', 'currency', 'quantity', 'photos', 'listed',
          'title', 'description', 'animalId', 'groupSize', 'sourceUrl', 'updatedAt'];
      }

      function isIntegerInRange(value, minimum, maximum) {
        return value is int && value >= minimum && value <= maximum;
      }

      // Rules have no loops, so the URLs are joined and matched as one text.
      function arePhotosValid(photos) {
        return photos is list && photos.size() <= 8 && (photos.size() == 0 || (
          photos.join('').size() <= 8000
          && (photos.join(' ') + ' ').matches(
            '((media://inventory/' + request.auth.uid + '/[A-Za-z0-9_-]+|https://[^ ]+) ){' + string(photos.size()) + '}')));
      }

      function isValidItem(item) {
        return item.updatedAt == request.time
          && isText(item.species, 1, 100)
          && isText(item.morph, 0, 300)
          && item.sex in ['male', 'female', 'unknown']
          && (!('hatchDate' in item)
            || item.hatchDate.matches('(19|20)[0-9]{2}(-(0[1-9]|1[0-2])(-(0[1-9]|[12][0-9]|3[01]))?)?'))
          && item.listed is bool
          && isIntegerInRange(item.priceMinor, item.listed ? 1 : 0, 999999999999)
          && item.currency.matches('[A-Z]{3}')
          && isIntegerInRange(item.quantity, item.reservedQuantity, 100000)
          && (item.quantity == 0) == (item.status == 'sold')
          && arePhotosValid(item.photos)
          && (!('title' in item) || isText(item.title, 0, 300))
          && (!('description' in item) || isText(item.description, 0, 10000))
          && (!('animalId' in item) || isText(item.animalId, 0, 100))
          && (!('groupSize' in item) || isIntegerInRange(item.groupSize, 2, 100000))
          && (!('sourceUrl' in item) || isText(item.sourceUrl, 0, 1000));
      }

      // The id of an imported item is predictable, so it is reserved for the user whom it names.
      function isIdAvailableToCaller() {
        return !itemId.matches('import-.*') || itemId.matches('import-' + request.auth.uid + '-[0-9a-f]+');
      }

      allow read: if isUser(resource.data.ownerId);
      allow get: if isSignedIn() && resource.data.listed == true;
      allow list: if isSignedIn() && resource.data.listed == true && request.query.limit <= 200;
      allow create: if isUser(request.resource.data.ownerId)
        && itemId.matches('[A-Za-z0-9_-]{1,200}')
        && isIdAvailableToCaller()
        && !isCallerDeleted()
        && request.resource.data.keys().hasOnly(getEditableItemKeys().concat(['ownerId', 'status', 'reservedQuantity']))
        && request.resource.data.status == 'available'
        && isIntegerInRange(request.resource.data.reservedQuantity, 0, 0)
        && isValidItem(request.resource.data);
      allow update: if isUser(resource.data.ownerId)
        && !resource.data.get('isDeleted', false)
        && getChangedKeys().hasOnly(getEditableItemKeys())
        && isValidItem(request.resource.data);
    }

    match /users/{userId}/itemNotes/{itemId} {
      allow read: if isUser(userId);
      allow create, update: if isUser(userId)
        && request.resource.data.keys().hasOnly(['text', 'updatedAt'])
        && request.resource.data.updatedAt == request.time
        && isText(request.resource.data.text, 0, 10000);
    }

    match /deals/{dealId} {
      allow read: if isSignedIn() && request.auth.uid in resource.data.partyIds;

      match /{collectionName}/{documentId} {
        allow read: if isSignedIn() && collectionName in ['offers', 'proofs', 'events', 'texts']
          && request.auth.uid in get(/databases/$(database)/documents/deals/$(dealId)).data.partyIds;
      }
    }

    match /streams/{streamId} {
      function getStream() {
        return get(/databases/$(database)/documents/streams/$(streamId)).data;
      }

      function getOwnProfile() {
        return get(getUserPath(request.auth.uid)).data;
      }

      function hasOwnSummary(data) {
        let profile = getOwnProfile();
        return data.displayName == profile.displayName && data.country == profile.country;
      }

      function canAddressHost(stream) {
        return stream.state == 'live'
          && !(request.auth.uid in stream.silencedUserIds)
          && !hasBlocked(stream.hostId, request.auth.uid)
          && !hasBlocked(request.auth.uid, stream.hostId);
      }

      function isValidStreamText(data, ownKeys) {
        return data.keys().hasOnly(ownKeys.concat(['text', 'lang', 'translations', 'at']))
          && isText(data.text, 1, 300)
          && isLanguage(data.lang)
          && data.translations == {}
          && data.at == request.time;
      }

      allow read: if isSignedIn();

      match /history/{entryId} {
        allow read: if isSignedIn();
      }

      match /room/captions {
        allow get: if isSignedIn();
      }

      match /presence/{userId} {
        allow read: if isSignedIn();
        allow delete: if isUser(userId);
        allow create, update: if isUser(userId)
          && request.resource.data.keys().hasOnly(['displayName', 'country', 'language', 'at'])
          && request.resource.data.at == request.time
          && isLanguage(request.resource.data.language)
          && hasOwnSummary(request.resource.data)
          && getStream().state == 'live';
      }

      match /requests/{userId} {
        function isValidStageRequest(data, stream) {
          return data.keys().hasOnly(['displayName', 'country', 'state', 'at'])
            && data.state == 'pending'
            && data.at == request.time
            && hasOwnSummary(data)
            && stream.stageUserIds.size() < 4
            && !(userId in stream.stageUserIds)
            && canAddressHost(stream);
        }

        // A declined request stays for a minute, so that its author cannot ask again at once.
        function isReplaceable() {
          return resource == null || resource.data.state == 'pending'
            || request.time > resource.data.at + duration.value(1, 'm');
        }

        allow read: if isSignedIn();
        allow delete: if isUser(userId) && isReplaceable();
        allow create, update: if isUser(userId) && isReplaceable()
          && isValidStageRequest(request.resource.data, getStream());
      }

      match /captions/{captionId} {
        function isValidCaption(caption, stream) {
          return isValidStreamText(caption, ['streamId', 'speakerId', 'durationMs'])
            && caption.streamId == streamId
            && caption.durationMs is int && caption.durationMs >= 0 && caption.durationMs <= 30000
            && stream.state == 'live'
            && caption.speakerId in stream.stageUserIds;
        }

        allow read: if isSignedIn();
        allow create: if isUser(request.resource.data.speakerId)
          && isValidCaption(request.resource.data, getStream());
      }

      // A line is written in one batch with its author's throttle, which changes at most once a second.
      match /chat/{lineId} {
        function getThrottleAfterWrite() {
          return getAfter(/databases/$(database)/documents/streams/$(streamId)/chatThrottles/$(request.auth.uid)).data;
        }

        allow read: if isSignedIn();
        allow create: if isUser(request.resource.data.authorId)
          && lineId.matches('[A-Za-z0-9-]{1,64}')
          && isValidStreamText(request.resource.data, ['authorId', 'authorName'])
          && request.resource.data.authorName == getOwnProfile().displayName
          && getThrottleAfterWrite() == {'lineId': lineId, 'at': request.time}
          && canAddressHost(getStream());
      }

      match /chatThrottles/{userId} {
        allow create, update: if isUser(userId)
          && request.resource.data.keys().hasOnly(['lineId', 'at'])
          && isText(request.resource.data.lineId, 1, 64)
          && request.resource.data.at == request.time
          && (resource == null || request.time >= resource.data.at + duration.value(1, 's'))
          && getStream().state == 'live';
      }
    }

    match /users/{userId}/clientNotes/{clientId} {
      // Splitting gives the same list only when every tag is a string.
      function isTagList(tags) {
        return tags == [] || (tags.join(',').matches('[^,]{1,30}(,[^,]{1,30}){0,9}')
          && tags.join(',').split(',') == tags);
      }

      allow read: if isUser(userId);
      allow create, update: if isUser(userId)
        && request.resource.data.keys().hasOnly(['text', 'tags', 'updatedAt'])
        && request.resource.data.updatedAt == request.time
        && isText(request.resource.data.text, 0, 2000)
        && isTagList(request.resource.data.tags);
    }
  }
}
