title: Down-bow and up-bow
durationMin: 7
steps:
  - title: 'Down-bow: frog to tip'
    text: >-
      Nothing moves downward in a down-bow. You start near the frog and draw your hand out to your
      right, opening your elbow as you near the tip. Its sign is a small square, open at the bottom.
    example:
      abc: 'vD,4 |'
    bow: { string: D, direction: down }
  - title: 'Up-bow: tip to frog'
    text: >-
      An up-bow is the way home. Your elbow closes first, then your whole arm brings the frog back
      to the string. Its sign is a V, pointed like the tip where it starts.
    example:
      abc: 'uD,4 |'
    bow: { string: D, direction: up }
  - title: Read the sign
    text: Which way does your hand travel on the highlighted note?
    example:
      abc: 'vD,2 uD,2 |'
      focus: 2
      description: Two notes. The first has a square sign above it, and the highlighted one a V.
    question:
      choices: [Out to my right, Back to my left]
      answer: Back to my left
      hint: The V is an up-bow, which starts near the tip.
      explanation: In an up-bow your hand comes back in, toward the strings.
  - title: Two down-bows in a row
    text: >-
      When a down-bow follows another after a rest, lift the bow, carry it back in a small circle,
      and land near the frog before you play. This is a retake. The microphone cannot hear which way
      the bow goes, so check it yourself.
    example:
      abc: 'vA, uA, vD, z | vG,,2 uG,,2 |'
      focus: 4
    selfCheck:
      - My hand moves to my right on every square sign.
      - After a retake, the hair is resting on the string before it moves.
exercise:
  score: there-and-back
  text: >-
    Follow every bow sign, with a retake in each of the two rests. If you finish on an up-bow, close
    to the frog, you have kept your place.
